// Takes away what Node has and Hermes lacks, so that code or a library which needs it fails here as on a phone.
import missing from './missing-from-hermes.json';

for (const name of missing.globals) delete globalThis[name];
for (const name of missing.intl) delete Intl[name];
for (const name of missing.methods)
  for (const { prototype } of [Array, Intl.DateTimeFormat, Intl.NumberFormat]) delete prototype[name];
