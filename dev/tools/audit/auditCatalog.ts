import type { CatalogSound } from '../../../src/catalog/catalogTypes';
import { loadCatalogSound, type ExportedCatalog } from '../rendering/catalogSounds';
import { auditSound, findDuplicates, type AuditFailure, type SoundReport } from './auditSound';
import { recordSound, type SoundRecordings } from './recordSound';

export interface CatalogAudit {
  readonly reports: readonly SoundReport[];
  readonly failures: readonly AuditFailure[];
}

export type AuditListener = (
  sound: CatalogSound,
  report: SoundReport,
  recordings: SoundRecordings,
) => void;

/** Audits every sound that is on offer. `onSound` runs after each one. */
export async function auditCatalog(
  catalog: ExportedCatalog,
  onSound?: AuditListener,
): Promise<CatalogAudit> {
  const reports: SoundReport[] = [];
  for (const sound of catalog.sounds.filter(({ withdrawn }) => !withdrawn)) {
    const recordings = await recordSound(
      decoder => loadCatalogSound(catalog, sound.id, decoder),
      sound.tags.includes('bass'),
    );
    const report = auditSound(sound, recordings);
    reports.push(report);
    onSound?.(sound, report, recordings);
  }
  const failures = [...reports.flatMap(report => report.failures), ...findDuplicates(reports)];
  return { reports, failures };
}

export function formatFailure({ soundId, check, message }: AuditFailure): string {
  return `${soundId}: ${check}: ${message}`;
}
