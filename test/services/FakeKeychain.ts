import type { KeychainService } from '../../src/types/services';

export class FakeKeychain implements KeychainService {
  readonly secrets = new Map<string, string>();
  /** Makes every call reject, as the keychain of a locked phone does. */
  isLocked = false;

  async getSecret(key: string): Promise<string | null> {
    this.assertUnlocked();
    return this.secrets.get(key) ?? null;
  }

  async setSecret(key: string, value: string): Promise<void> {
    this.assertUnlocked();
    this.secrets.set(key, value);
  }

  async removeSecret(key: string): Promise<void> {
    this.assertUnlocked();
    this.secrets.delete(key);
  }

  private assertUnlocked(): void {
    if (this.isLocked) {
      throw new Error('The keychain is locked');
    }
  }
}
