import { parseArgs } from 'node:util';
import { LANGUAGES } from '../../src/domain/language';
import { SIZES, THEMES, type Variant } from './variants';

export interface Options {
  /** Each is `feature` or `feature/scenario`. Empty selects every scenario. */
  filters: string[];
  languages: Variant['language'][];
  themes: Variant['theme'][];
  sizes: Variant['size'][];
}

function selectValues<Value extends string>(
  flag: string,
  selectedValue: string | undefined,
  values: readonly Value[],
): Value[] {
  const selection = values.filter(
    value => selectedValue === undefined || value === selectedValue,
  );
  if (selection.length === 0) {
    throw new Error(
      `--${flag} must be ${values.join(' or ')}, received "${selectedValue}"`,
    );
  }
  return selection;
}

export function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string' },
      theme: { type: 'string' },
      size: { type: 'string' },
    },
  });
  return {
    filters: positionals,
    languages: selectValues('language', values.language, LANGUAGES),
    themes: selectValues('theme', values.theme, THEMES),
    sizes: selectValues('size', values.size, SIZES),
  };
}
