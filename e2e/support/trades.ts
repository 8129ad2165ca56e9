import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';
import {MADRID_CENTER} from '../../dev/standIns/location';
import type {Listing, Trade, TradeTerms} from '../../src/services/generatedApi';
import {API_BASE_URL} from './addresses';
import {addCard, publishCard} from './cards';
import {createUser, type TestUser} from './users';

/** Inside the check-in window, so that no test needs to move the shared clock. */
const MEETING_DELAY_MS = 60 * 60 * 1000;
const SOCKET_TIMEOUT_MS = 20_000;

/** Requests one copy of `listing`. `terms` supplies `offeredItems`, `cash` or both. */
export async function proposeTrade(
  proposer: TestUser,
  listing: Listing,
  terms: Partial<TradeTerms>,
): Promise<Trade> {
  const {lat, lng} = MADRID_CENTER;
  const zones = await proposer.api.get(`/safe-zones?lat=${lat}&lng=${lng}`);
  return proposer.api.post('/trades', {
    id: randomUUID(),
    listingId: listing.id,
    requestedItems: [{listingId: listing.id, quantity: 1}],
    offeredItems: [],
    safeZoneId: zones.items[0].id,
    meetAt: new Date(Date.now() + MEETING_DELAY_MS).toISOString(),
    ...terms,
  });
}

export function acceptTrade(user: TestUser, trade: Trade): Promise<Trade> {
  return user.api.post(`/trades/${trade.id}/accept`, {
    revision: trade.revision,
  });
}

export function checkIn(user: TestUser, trade: Trade): Promise<Trade> {
  const {lat, lng} = trade.safeZone;
  return user.api.post(`/trades/${trade.id}/check-in`, {
    lat,
    lng,
    accuracyMeters: 10,
  });
}

export async function sendMessage(user: TestUser, trade: Trade, text: string) {
  const socket = io(API_BASE_URL, {
    auth: {token: user.token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ackTimeout: SOCKET_TIMEOUT_MS,
  });
  try {
    await new Promise((resolve, reject) => {
      socket.once('ready', resolve).once('connect_error', reject);
    });
    const channelId = trade.chatChannelId;
    await socket.emitWithAck('join', {channelId});
    const ack = await socket.emitWithAck('message:send', {
      id: randomUUID(),
      channelId,
      text,
    });
    if (ack.error) {
      throw new Error(`message:send failed: ${JSON.stringify(ack.error)}`);
    }
    return ack.message;
  } finally {
    socket.close();
  }
}

/** Creates two users and a trade of the proposer's Blastoise for the owner's Charizard. */
export async function seedTrade(
  state: 'proposed' | 'accepted' | 'completed' = 'proposed',
  terms: Partial<TradeTerms> = {},
) {
  const [owner, proposer] = await Promise.all([createUser(), createUser()]);
  const listedCard = await addCard(owner, {query: 'Charizard'});
  const offeredCard = await addCard(proposer, {query: 'Blastoise'});
  const listing = await publishCard(owner, listedCard);

  let trade = await proposeTrade(proposer, listing, {
    offeredItems: [{ownedCardId: offeredCard.id, quantity: 1}],
    ...terms,
  });
  if (state !== 'proposed') {
    trade = await acceptTrade(owner, trade);
  }
  if (state === 'completed') {
    await checkIn(owner, trade);
    trade = await checkIn(proposer, trade);
  }
  return {owner, proposer, listedCard, offeredCard, listing, trade};
}
