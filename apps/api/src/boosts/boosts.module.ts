import { Module } from '@nestjs/common';
import { AppsModule } from '../apps/apps.module';
import { BoostsController } from './boosts.controller';
import { BoostsService } from './boosts.service';

@Module({ imports: [AppsModule], controllers: [BoostsController], providers: [BoostsService] })
export class BoostsModule {}
