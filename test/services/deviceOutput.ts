import type {
  HapticEffect,
  HapticsService,
  LinkService,
  Reminder,
  ReminderService,
} from '../../src/types/services';

// Stand-ins that record what the app asks the phone to do.

export class FakeHaptics implements HapticsService {
  readonly effects: HapticEffect[] = [];

  playEffect(effect: HapticEffect): void {
    this.effects.push(effect);
  }
}

export class FakeLinks implements LinkService {
  readonly openedUrls: string[] = [];
  /** Makes `openUrl` reject, as it does when no app handles the address. */
  isFailing = false;

  async openUrl(url: string): Promise<void> {
    if (this.isFailing) {
      throw new Error(`No app can open ${url}`);
    }
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {}
}

export class FakeReminders implements ReminderService {
  scheduledReminders: Reminder[] = [];
  /** The user's answer to the prompt, and the system setting after it. */
  isPermissionGranted = true;
  permissionRequestCount = 0;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async replaceReminders(reminders: Reminder[]): Promise<void> {
    this.scheduledReminders = reminders;
  }
}
