import {runHermesEntry} from './hermesEntry';
import {collectPureModuleResults} from './pureModuleResults';

runHermesEntry(collectPureModuleResults);
