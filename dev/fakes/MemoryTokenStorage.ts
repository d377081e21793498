import type { TokenStorage } from '../../src/types/device.type';

export class MemoryTokenStorage implements TokenStorage {
  token: string | null = null;

  async readToken(): Promise<string | null> {
    return this.token;
  }

  async writeToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }
}
