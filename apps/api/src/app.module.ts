import { Module } from '@nestjs/common';
import { AccountModule } from './account/account.module';
import { AppChangesModule } from './app-changes/app-changes.module';
import { AppsModule } from './apps/apps.module';
import { AuthModule } from './auth/auth.module';
import { BoostsModule } from './boosts/boosts.module';
import { ChatModule } from './chat/chat.module';
import { DigestModule } from './digest/digest.module';
import { DiscoverModule } from './discover/discover.module';
import { EvidenceModule } from './evidence/evidence.module';
import { FeedbackModule } from './feedback/feedback.module';
import { HealthModule } from './health/health.module';
import { MetaModule } from './meta/meta.module';
import { MetricsModule } from './metrics/metrics.module';
import { NotificationsModule } from './notifications/notifications.module';
import { PartnershipsModule } from './partnerships/partnerships.module';
import { ReadinessModule } from './readiness/readiness.module';
import { ReportsModule } from './reports/reports.module';
import { RequestsModule } from './requests/requests.module';
import { SocketModule } from './socket/socket.module';
import { TestersModule } from './testers/testers.module';
import { UsersModule } from './users/users.module';

@Module({
  // A feature imports only those that come after it.
  imports: [
    AccountModule,
    AppChangesModule,
    FeedbackModule,
    ReadinessModule,
    DigestModule,
    ReportsModule,
    BoostsModule,
    EvidenceModule,
    DiscoverModule,
    RequestsModule,
    ChatModule,
    PartnershipsModule,
    TestersModule,
    AppsModule,
    NotificationsModule,
    SocketModule,
    AuthModule,
    UsersModule,
    MetaModule,
    MetricsModule,
    HealthModule,
  ],
})
export class AppModule {}
