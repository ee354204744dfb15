import type { ListRequest, MailApi, MessageReference } from '../MailApi';

const MAX_PAGE_SIZE = 500;

/** Reads the pages of one list in order, and returns each id only once. */
export class PageReader {
  hasNextPage = true;
  private pageToken?: string;
  private readonly seenIds = new Set<string>();

  constructor(
    private readonly mailApi: Pick<MailApi, 'listMessages'>,
    private readonly request: ListRequest,
    private readonly pageSize = MAX_PAGE_SIZE,
  ) {}

  get readCount(): number {
    return this.seenIds.size;
  }

  async readNextPage(): Promise<MessageReference[]> {
    const page = await this.mailApi.listMessages({
      ...this.request,
      pageSize: this.pageSize,
      pageToken: this.pageToken,
    });
    this.pageToken = page.nextPageToken;
    this.hasNextPage = Boolean(page.nextPageToken);
    // Mail that arrives between two pages shifts ids onto the next page.
    const references = page.messages.filter(({ id }) => !this.seenIds.has(id));
    references.forEach(({ id }) => this.seenIds.add(id));
    return references;
  }

  async readRemainingPages(): Promise<MessageReference[]> {
    const references: MessageReference[] = [];
    while (this.hasNextPage) {
      references.push(...(await this.readNextPage()));
    }
    return references;
  }
}
