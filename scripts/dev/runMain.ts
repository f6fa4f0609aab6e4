/** Runs a script's `main` and exits. If it throws, prints the message and exits with code 1. */
export function runMain(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
