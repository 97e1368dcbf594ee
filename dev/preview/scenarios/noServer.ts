import type {ServiceContext} from '../../../src/services/context';

export default async function clearServerAddress({
  adapters,
}: ServiceContext): Promise<void> {
  adapters.buildConfiguration.serverUrl = '';
}
