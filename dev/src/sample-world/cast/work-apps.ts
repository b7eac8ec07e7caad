import { Store, Timer, Wallet, Wifi } from 'lucide-static';
import type { SampleApp } from './sample-app';

export const WORK_APPS = {
  pocketledger: {
    name: 'Pocket Ledger', owner: 'dewi', listedDaysAgo: 7, category: 'finance',
    description: 'Envelope budgeting for cash. No bank link and no account: write down what you spent in three taps.',
    instructions: 'Add a few expenses each day, then export the month and open the file.',
    colour: '#b45309', symbol: Wallet, figure: 'bars',
    titles: ['This week', 'This month'],
    caption: '${40-320} left to spend',
    rows: { Groceries: '${18-96}.{10-99}', Transport: '${4-30}.{10-99}', 'Eating out': '${6-48}.{10-99}', Saved: '${2-9}0.00' },
    notes: ['The export opens fine in a spreadsheet.', 'The keypad has no comma, which is our decimal mark.'],
  },
  warung: {
    name: 'Warung Stock', owner: 'dewi', listedDaysAgo: 30, category: 'business',
    description: 'Stock and tabs for a corner shop. Scan a barcode to sell, and see what to order on Monday.',
    needs: { minAndroid: 7, languages: 'Indonesian or English' },
    colour: '#047857', symbol: Store, figure: 'bars',
    titles: ['Sales', 'Running low'],
    caption: '{14-80} items sold today',
    rows: { 'Rice, 5 kg': '{2-14} left', 'Cooking oil': '{2-20} left', Noodles: '{9-90} left', Eggs: '{6-60} left' },
    notes: ['Scanned everything in my cupboard. It missed one crumpled label.', 'The torch button on the scanner helps.'],
  },
  deepdesk: {
    name: 'Deep Desk', owner: 'priya', listedDaysAgo: 3, category: 'productivity', usesGroup: true,
    description: 'Turn the phone face down to start a focus session. Pick it up and it asks you why.',
    instructions: 'Do one ten-minute session a day. I most need Samsung and Xiaomi phones.',
    needs: { minAndroid: 10 },
    colour: '#4f46e5', symbol: Timer, figure: 'dial',
    titles: ['Writing', 'Code review', 'Reading'],
    caption: '{4-24} min to go',
    rows: { Sessions: '{1-6}', 'Picked up': '{2-7} times', Longest: '{25-70} min', 'Next break': '{time}' },
    notes: ['Face down works, even in a thick case.'],
  },
  wifimapper: {
    name: 'Room-by-Room Wi-Fi Signal Mapper and Channel Planner', screenName: 'Wi-Fi Mapper', owner: 'oleh', listedDaysAgo: 1, category: 'tools',
    description: 'Walk through your home once, and see where the router should really go.',
    instructions: 'Map two rooms. Android asks for your location before any app may scan Wi-Fi.',
    needs: { minAndroid: 9 },
    colour: '#0d9488', symbol: Wifi, figure: 'tiles',
    titles: ['Ground floor', 'Upstairs'],
    caption: 'Try channel {1-11}',
    rows: { Kitchen: '−{45-80} dBm', Bedroom: '−{55-85} dBm', Hall: '−{38-60} dBm', 'Networks nearby': '{3-21}' },
    notes: ['It found the dead spot in my kitchen.'],
  },
} satisfies Record<string, SampleApp>;
