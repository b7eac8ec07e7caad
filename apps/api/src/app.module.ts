import { Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AppDeletionModule } from './app-deletion/app-deletion.module';
import { AppsModule } from './apps/apps.module';
import { AuthModule } from './auth/auth.module';
import { BoostsModule } from './boosts/boosts.module';
import { ChatModule } from './chat/chat.module';
import { DigestModule } from './digest/digest.module';
import { DiscoverModule } from './discover/discover.module';
import { EvidenceModule } from './evidence/evidence.module';
import { HealthModule } from './health/health.module';
import { MetaModule } from './meta/meta.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PartnershipsModule } from './partnerships/partnerships.module';
import { ReportsModule } from './reports/reports.module';
import { RequestsModule } from './requests/requests.module';
import { SocketModule } from './socket/socket.module';
import { UsersModule } from './users/users.module';

@Module({
  // A feature imports only those that come after it.
  imports: [
    AccountModule,
    DigestModule,
    ReportsModule,
    BoostsModule,
    EvidenceModule,
    AppDeletionModule,
    DiscoverModule,
    RequestsModule,
    ChatModule,
    PartnershipsModule,
    AppsModule,
    NotificationsModule,
    SocketModule,
    AuthModule,
    UsersModule,
    MetaModule,
    HealthModule,
  ],
})
export class AppModule {}
