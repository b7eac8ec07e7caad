import { Controller, Get, Inject } from '@nestjs/common';
import { endpoints } from '@turnabout/shared';
import { ReceiptChecker } from '../billing/receipt-checker';
import { SETTINGS, type Settings } from '../config/settings';
import { SmsSender } from '../delivery/sms-sender';
import { Public, Route } from '../http/route.decorator';
import { describeApi } from './openapi';

@Controller()
export class MetaController {
  private document?: object;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(SmsSender) private readonly sms: SmsSender | null,
    @Inject(ReceiptChecker) private readonly billing: ReceiptChecker | null,
  ) {}

  @Route(endpoints.serviceInfo)
  serviceInfo() {
    return {
      phoneSignIn: this.sms !== null,
      boostsOnSale: this.billing !== null,
      operator: { name: this.settings.OPERATOR_NAME, contact: this.settings.OPERATOR_CONTACT },
    };
  }

  @Public()
  @Get('openapi.json')
  openApi(): object {
    return (this.document ??= describeApi());
  }
}
