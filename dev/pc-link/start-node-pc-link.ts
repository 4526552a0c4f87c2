import type { AppContext } from '@/lib/app-context';
import { createPcLinkController, type PcLinkController } from '@/lib/pc-link/controller';
import { watchTimeChanges } from '@/lib/records/time-changes';
import { updateSetting } from '@/lib/settings/settings';

export interface NodePcLink {
  url: string;
  /** The PIN of this run. After a restart through `controller`, read it from its state. */
  pin: string;
  controller: PcLinkController;
  stop(): Promise<void>;
}

/** Runs the phone's server over `context`. The default `port` is a free one, for parallel tests. */
export async function startNodePcLink(context: AppContext, port = 0): Promise<NodePcLink> {
  await updateSetting(context, 'pcPort', port);
  const controller = createPcLinkController(context);
  await controller.start();
  const state = controller.getState();
  if (state.status !== 'on') throw new Error(`PC Link did not start: ${JSON.stringify(state)}`);

  const stopTimeWatcher = watchTimeChanges(context);
  return {
    url: `http://${state.address}`,
    pin: state.pin,
    controller,
    async stop() {
      stopTimeWatcher();
      await controller.stop();
    },
  };
}
