export type BundlePlatform = 'android' | 'ios';

export interface Bundle {
  platform: BundlePlatform;
  /** Relative to the project root, with forward slashes. */
  sourcePaths: string[];
  javaScriptByteCount: number;
  bytecodeByteCount: number;
}

const MAX_BYTECODE_BYTE_COUNT = 6_500_000;

const FORBIDDEN_DIRECTORIES: Record<BundlePlatform, string[]> = {
  android: ['dev/'],
  ios: ['dev/', 'node_modules/react-native-vision-camera-barcode-scanner/'],
};

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message for each release rule that the bundle breaks. */
export function findBundleErrors({
  platform,
  sourcePaths,
  bytecodeByteCount,
}: Bundle): string[] {
  const errors = sourcePaths
    .filter(sourcePath =>
      FORBIDDEN_DIRECTORIES[platform].some(directory =>
        sourcePath.startsWith(directory),
      ),
    )
    .map(sourcePath => `${platform} bundle contains ${sourcePath}`);

  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    errors.push(
      `${platform} bytecode is ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`,
    );
  }
  return errors;
}
