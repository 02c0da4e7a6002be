// Runs the steps of a native build that need no SDK: autolinking, codegen, the bundle and Hermes bytecode.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

const OUTPUT_DIRECTORY = 'build';
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const DEVELOPMENT_SOURCE_PATTERN = new RegExp(`^${process.cwd()}/dev/|/react-native-web/`);

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const { dependencies } = JSON.parse(execFileSync('react-native', ['config'], { encoding: 'utf8' }));

for (const platform of ['ios', 'android']) {
  const unlinkedNames = Object.keys(dependencies).filter(name => !dependencies[name].platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`Autolinking finds no ${platform} project in ${unlinkedNames.join(', ')}`);
  }
  execFileSync('react-native', [
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    `${OUTPUT_DIRECTORY}/codegen-${platform}`,
  ]);

  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bundleArguments = `bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('react-native', bundleArguments.split(' '), { stdio: 'inherit' });

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${developmentSources.join(', ')}`);
  }

  execFileSync(
    HERMESC,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(
    `${platform}: ${(fs.statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
}
