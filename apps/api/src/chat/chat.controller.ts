import { Controller } from '@nestjs/common';
import { endpoints, type InputOf } from '@turnabout/shared';
import { Caller, type SignedIn } from '../http/caller.decorator';
import { Input, Route } from '../http/route.decorator';
import { Conversations } from './conversations';
import { HistoryService } from './history.service';
import { InboxService } from './inbox.service';
import { SearchService } from './search.service';

@Controller()
export class ChatController {
  constructor(
    private readonly inbox: InboxService,
    private readonly history: HistoryService,
    private readonly search: SearchService,
    private readonly conversations: Conversations,
  ) {}

  @Route(endpoints.getInbox)
  getInbox(@Caller() { userId }: SignedIn, @Input() { query }: InputOf<typeof endpoints.getInbox>) {
    return this.inbox.list(userId, query.cursor);
  }

  @Route(endpoints.getConversation)
  getConversation(
    @Caller() { userId }: SignedIn,
    @Input() { params }: InputOf<typeof endpoints.getConversation>,
  ) {
    return this.inbox.one(userId, params.id);
  }

  @Route(endpoints.listMessages)
  listMessages(
    @Caller() { userId }: SignedIn,
    @Input() { params, query }: InputOf<typeof endpoints.listMessages>,
  ) {
    return this.history.list(userId, params.id, query);
  }

  @Route(endpoints.searchMessages)
  searchMessages(
    @Caller() { userId }: SignedIn,
    @Input() { query }: InputOf<typeof endpoints.searchMessages>,
  ) {
    return this.search.find(userId, query);
  }

  @Route(endpoints.tagMessage)
  tagMessage(
    @Caller() { userId }: SignedIn,
    @Input() { params, body }: InputOf<typeof endpoints.tagMessage>,
  ) {
    return this.conversations.tag(userId, params.id, body.tag);
  }
}
