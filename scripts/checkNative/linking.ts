import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runReactNative } from './runCommand';

function listNativePlatforms(packageName: string): string[] {
  const fileNames = readdirSync(`node_modules/${packageName}`);
  return [
    ...(fileNames.includes('android') ? ['android'] : []),
    ...(fileNames.some(name => name.endsWith('.podspec')) ? ['ios'] : []),
  ];
}

/** Checks that autolinking finds the native code of every library that has some. */
export function checkAutolinking(): void {
  const linkedPackages = JSON.parse(runReactNative(['config'])).dependencies;
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native',
  );
  for (const packageName of libraryNames) {
    for (const platform of listNativePlatforms(packageName)) {
      if (!linkedPackages[packageName]?.platforms[platform]) {
        throw new Error(`${packageName} is not autolinked on ${platform}`);
      }
    }
  }
  console.log(`autolinking: ${Object.keys(linkedPackages).length} libraries`);
}

export function checkFontLinking(): void {
  const infoPlist = readFileSync('ios/Salueng/Info.plist', 'utf8');
  const fontNames = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  for (const fontName of fontNames) {
    if (
      !infoPlist.includes(fontName) ||
      !existsSync(`android/app/src/main/assets/fonts/${fontName}`)
    ) {
      throw new Error(`${fontName} is not linked. Run: npx react-native-asset`);
    }
  }
  console.log(`fonts: ${fontNames.length} linked`);
}
