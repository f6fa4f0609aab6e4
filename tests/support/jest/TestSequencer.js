const { default: DefaultSequencer } = require('@jest/test-sequencer');

function filterByProject(tests, projectName) {
  return tests.filter(
    test => test.context.config.displayName.name === projectName,
  );
}

/**
 * Runs one screen test beside the Node.js tests before any other. It fills an
 * empty transform cache once, where parallel workers would each repeat the work.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const appTests = filterByProject(sortedTests, 'app');
    return [
      ...appTests.slice(0, 1),
      ...filterByProject(sortedTests, 'node'),
      ...appTests.slice(1),
    ];
  }
};
