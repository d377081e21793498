import { type Bundle, findBundleErrors } from '../../scripts/bundleChecks';

const ML_KIT_SOURCE =
  'node_modules/react-native-vision-camera-barcode-scanner/src/index.ts';

function findErrors(overrides: Partial<Bundle>) {
  return findBundleErrors({
    platform: 'android',
    sourcePaths: ['index.js'],
    javaScriptByteCount: 1,
    bytecodeByteCount: 1,
    ...overrides,
  });
}

test.each(['android', 'ios'] as const)('rejects dev/ code on %s', platform => {
  expect(findErrors({ platform, sourcePaths: ['dev/FakeBilling.ts'] })).toEqual(
    [`${platform} bundle contains dev/FakeBilling.ts`],
  );
});

test("accepts a package's own dev directory", () => {
  expect(findErrors({ sourcePaths: ['node_modules/a/dev/b.js'] })).toEqual([]);
});

test('rejects the ML Kit package on iOS only', () => {
  const sourcePaths = [ML_KIT_SOURCE];

  expect(findErrors({ platform: 'android', sourcePaths })).toEqual([]);
  expect(findErrors({ platform: 'ios', sourcePaths })).toEqual([
    `ios bundle contains ${ML_KIT_SOURCE}`,
  ]);
});

test('rejects bytecode above 6.5 MB', () => {
  expect(findErrors({ bytecodeByteCount: 6_500_000 })).toEqual([]);
  expect(findErrors({ bytecodeByteCount: 6_500_001 })).toEqual([
    'android bytecode is 6500001 bytes; the limit is 6500000',
  ]);
});
