import type { Chance } from '@dahlia/server/sample/chance';
import type { TestAccount, TestApi } from '@dahlia/server/testing/testApi';
import type {
  KeyValueStore,
  ReplicaPorts,
} from '../../mobile/stores/garden/ports';
import { Replica } from '../../mobile/stores/garden/replica';
import { syncRound } from '../../mobile/stores/garden/syncRound';

/** A failure that the simulation caused, as opposed to one that it found. */
export class Fault extends Error {}

/** The app's real sync code, on a bad network and a bad disk. */
export class SimulatedPhone {
  replica: Replica;
  /** How often, in percent, each kind of fault strikes. */
  faultRate = 0;
  clockError = 0;
  private readonly disk = new Map<string, string>();
  private readonly ports: ReplicaPorts;

  constructor(
    private readonly api: TestApi,
    private readonly account: TestAccount,
    private readonly chance: Chance
  ) {
    this.ports = {
      accountId: account.user.id,
      store: this.storeOnDisk(),
      server: {
        push: async (edits, cursor) => {
          const reply = await this.call(client =>
            client.post('/sync/edits', { edits, cursor })
          );
          return reply.editId ? reply : undefined;
        },
        pull: cursor =>
          this.call(client =>
            client.get('/sync/records', { cursor: cursor ?? '' })
          ),
      },
      now: () => api.clock.now().getTime() + this.clockError,
      newId: () => chance.id(),
      exclusively: job => job(),
      beforeResend: async () => undefined,
      onChange: () => undefined,
      onStored: () => undefined,
    };
    this.replica = new Replica(this.ports);
  }

  sync(): Promise<void> {
    return syncRound(this.replica, this.ports);
  }

  /** Everything in memory is lost. */
  restart(): Promise<void> {
    this.replica = new Replica(this.ports);
    return this.replica.load();
  }

  private strikes(): boolean {
    return this.chance.percent(this.faultRate);
  }

  private async call(
    send: (client: TestApi['guest']) => ReturnType<TestAccount['get']>
  ) {
    if (this.strikes()) throw new Fault('The request was lost.');
    if (this.strikes()) await send(this.account);
    const reply = await send(
      this.strikes() ? this.api.withToken('expired') : this.account
    );
    if (this.strikes() || reply.statusCode === 401)
      throw new Fault('No answer.');
    const body = reply.json();
    if (reply.statusCode === 200 || body.editId) return body;
    throw Object.assign(new Error(reply.body), { problem: body });
  }

  private storeOnDisk(): KeyValueStore {
    const { disk } = this;
    return {
      keys: async prefix =>
        [...disk.keys()].filter(key => key.startsWith(prefix)),
      read: async keys => keys.map(key => disk.get(key)),
      write: async entries => {
        // iOS may store only some of a batch.
        const room = this.strikes()
          ? this.chance.between(0, entries.length)
          : Infinity;
        for (const [key, value] of entries.slice(0, room)) disk.set(key, value);
        if (room < entries.length) throw new Fault('The device is full.');
      },
      remove: async keys => keys.forEach(key => disk.delete(key)),
    };
  }
}
