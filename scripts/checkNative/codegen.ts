import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runReactNative } from './runCommand';

/** `methodPattern` captures a method's name in the generated spec; `prefix` precedes it in the module. */
const BILLING_MODULES = [
  {
    specPath:
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeBillingSpec.java',
    methodPattern: /abstract void (\w+\()/g,
    modulePath:
      'android/app/src/main/java/app/salueng/billing/BillingModule.kt',
    prefix: 'override fun ',
  },
  {
    specPath: 'build/generated/ios/ReactCodegen/SaluengSpecs/SaluengSpecs.h',
    methodPattern: /- \(void\)(\w+:)[^;]*reject;/g,
    modulePath: 'ios/Salueng/Billing/BillingModule.mm',
    prefix: '- (void)',
  },
];

/** Runs codegen for the app and its libraries, and checks that each billing module defines every generated method. */
export function checkCodegen(outputDirectory: string): void {
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  for (const {
    specPath,
    methodPattern,
    modulePath,
    prefix,
  } of BILLING_MODULES) {
    const spec = readFileSync(path.join(outputDirectory, specPath), 'utf8');
    const source = readFileSync(modulePath, 'utf8');
    const declarations = Array.from(
      spec.matchAll(methodPattern),
      match => prefix + match[1],
    );
    if (declarations.length === 0) {
      throw new Error(`${specPath} declares no method`);
    }
    const missingDeclaration = declarations.find(
      declaration => !source.includes(declaration),
    );
    if (missingDeclaration !== undefined) {
      throw new Error(`${modulePath} lacks "${missingDeclaration}"`);
    }
    console.log(
      `codegen: ${path.basename(modulePath)} defines all ${declarations.length} methods`,
    );
  }
}
