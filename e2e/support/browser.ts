import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Without `executablePath`, Playwright uses its own Chromium. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ||
    which.sync('chromium', { nothrow: true }) ||
    undefined,
  args: ['--disable-quic'],
};
