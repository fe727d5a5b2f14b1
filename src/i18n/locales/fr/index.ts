import commonStrings from './common.json';
import scannerStrings from './scanner.json';
import settingsStrings from './settings.json';
import adsStrings from './ads.json';
import decodeStrings from './decode.json';
import documentsStrings from './documents.json';
import captureStrings from './capture.json';
import editorStrings from './editor.json';
import exportStrings from './export.json';
import historyStrings from './history.json';
import vaultStrings from './vault.json';
import generatorStrings from './generator.json';

export default {
  ...commonStrings,
  ...scannerStrings,
  settings: settingsStrings,
  ads: adsStrings,
  decode: decodeStrings,
  documents: documentsStrings,
  capture: captureStrings,
  editor: editorStrings,
  export: exportStrings,
  history: historyStrings,
  vault: vaultStrings,
  generator: generatorStrings,
};
