import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module';
import { SocketModule } from '../socket/socket.module';
import { ChatController } from './chat.controller';
import { ChatGateway } from './chat.gateway';
import { ChatRelay } from './chat.relay';
import { Conversations } from './conversations';
import { HistoryService } from './history.service';
import { InboxService } from './inbox.service';
import { Messenger } from './messenger';
import { ReadingService } from './reading.service';
import { SearchService } from './search.service';

@Module({
  imports: [NotificationsModule, SocketModule],
  controllers: [ChatController],
  providers: [
    ChatGateway,
    ChatRelay,
    Conversations,
    HistoryService,
    InboxService,
    Messenger,
    ReadingService,
    SearchService,
  ],
  exports: [Conversations, Messenger],
})
export class ChatModule {}
