import { HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';

import type { LocalServer } from '../localServer';
import { markRead, postMessage } from './chatWrites';
import type { SampleUsers } from './people';
import type { Seeder } from './seeder';

type PersonKey = keyof SampleUsers;

interface SampleChat {
  /** Absent for a direct conversation. */
  groupName?: string;
  creator: PersonKey;
  others: [PersonKey, ...PersonKey[]];
  ageHours: number;
  lines: [sender: PersonKey, text: string][];
}

const LINE_INTERVAL_MS = 7 * MINUTE_MS;

const SAMPLE_CHATS: SampleChat[] = [
  {
    groupName: 'Lagos–Ibadan regulars',
    creator: 'amina',
    others: ['tunde', 'ngozi', 'osaro'],
    ageHours: 3,
    lines: [
      ['amina', 'Morning all. How is the expressway today?'],
      ['tunde', 'Slow from Berger to Kara, then free all the way to Sagamu.'],
      ['tunde', 'Leave before 7 if you can.'],
      ['ngozi', 'Thanks. There is fuel at Ogere, and no queue.'],
    ],
  },
  {
    creator: 'amina',
    others: ['ngozi'],
    ageHours: 26,
    lines: [
      ['amina', 'Hello Ngozi, do you drive to Lagos every week?'],
      ['ngozi', 'Most weeks, yes. Set an alert for the route and you will hear first.'],
      ['amina', 'Lovely, thank you!'],
    ],
  },
  {
    creator: 'wanjiku',
    others: ['juma'],
    ageHours: 5,
    lines: [
      ['wanjiku', 'Habari Juma. Kuna nafasi ya sanduku kubwa kwenye gari lako?'],
      ['juma', 'Nzuri sana. Ndiyo, buti ni kubwa.'],
    ],
  },
  {
    creator: 'abena',
    others: ['kwame'],
    ageHours: 8,
    lines: [
      ['abena', 'Do you usually stop at Nkawkaw?'],
      ['kwame', 'Yes, for about fifteen minutes.'],
    ],
  },
  {
    creator: 'sipho',
    others: ['thandi'],
    ageHours: 2,
    lines: [['sipho', 'There is thick mist on Van Reenen’s Pass this week. Allow an extra hour.']],
  },
  {
    creator: 'aissatou',
    others: ['moussa'],
    ageHours: 4,
    lines: [
      ['aissatou', 'Bonjour Moussa, vous prenez l’autoroute pour Thiès ?'],
      ['moussa', 'Bonjour ! Oui, et le péage est compris dans le prix.'],
    ],
  },
];

function openConversation(server: LocalServer, users: SampleUsers, chat: SampleChat) {
  const creatorId = users[chat.creator].id;
  if (chat.groupName === undefined) {
    return server.call(creatorId, 'openDirectChat', { user_id: users[chat.others[0]].id });
  }
  const userIds = chat.others.map((key) => users[key].id);
  return server.call(creatorId, 'createGroup', { name: chat.groupName, user_ids: userIds });
}

export const seedChats: Seeder = async (server, users) => {
  const nowMs = server.clock.now();
  for (const chat of SAMPLE_CHATS) {
    server.clock.setTime(nowMs - chat.ageHours * HOUR_MS);
    const { conversation_id } = await openConversation(server, users, chat);
    for (const [sender, text] of chat.lines) {
      await markRead(server, conversation_id, users[sender].id, server.clock.now());
      server.clock.advanceTime(LINE_INTERVAL_MS);
      await postMessage(server, conversation_id, users[sender], { text });
    }
  }
};
