import type { StoredMessage } from './types';

interface SenderEntry {
  searchText: string;
  messages: Set<StoredMessage>;
}

/**
 * Answers `from:` with the loosest matching that Gmail might use: any substring
 * of the From header, display name included, with or without a `+tag`.
 */
export class SenderIndex {
  private readonly entriesByHeader = new Map<string | null, SenderEntry>();

  addMessage(message: StoredMessage): void {
    let entry = this.entriesByHeader.get(message.from);
    if (!entry) {
      const header = message.from?.toLowerCase() ?? '';
      const untaggedHeader = header.replace(/\+[^\s@]*@/g, '@');
      entry = {
        searchText: `${header}\n${untaggedHeader}`,
        messages: new Set(),
      };
      this.entriesByHeader.set(message.from, entry);
    }
    entry.messages.add(message);
  }

  removeMessage(message: StoredMessage): void {
    this.entriesByHeader.get(message.from)?.messages.delete(message);
  }

  findMessages(term: string): Set<StoredMessage> {
    const lowerCaseTerm = term.toLowerCase();
    const matches = new Set<StoredMessage>();
    this.entriesByHeader.forEach(({ searchText, messages }) => {
      if (searchText.includes(lowerCaseTerm)) {
        messages.forEach(message => matches.add(message));
      }
    });
    return matches;
  }
}
