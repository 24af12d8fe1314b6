import type { CatalogSound } from '../../../../src/catalog/catalogTypes';
import { engineParamsSchema } from '../../../../src/synth/engineParams';
import { exportCatalog, type ExportedCatalog } from '../../rendering/catalogSounds';
import { auditCatalog, formatFailure } from '../auditCatalog';
import { isDrumKit } from '../recordSound';

/** The first export renders every sample set, and the audit renders every sound. */
const TIMEOUT_MS = 30 * 60 * 1000;

let catalog: ExportedCatalog;
let sounds: CatalogSound[];
let bundledSounds: CatalogSound[];

beforeAll(() => {
  catalog = exportCatalog();
  sounds = catalog.sounds.filter(({ withdrawn }) => !withdrawn);
  bundledSounds = sounds.filter(({ packId, sampleUrl }) => packId === 'core' && !sampleUrl);
}, TIMEOUT_MS);

describe('the catalogue', () => {
  test('has at least 300 sounds', () => {
    expect(sounds.length).toBeGreaterThanOrEqual(300);
  });

  test('has at least four paid packs with sounds', () => {
    const paidPacks = catalog.packs.filter(
      pack => !pack.free && sounds.some(({ packId }) => packId === pack.id),
    );
    expect(paidPacks.length).toBeGreaterThanOrEqual(4);
  });

  test('has no numbered variants', () => {
    const names = sounds.map(({ name }) => name);
    expect(names.filter(name => /\s(\d+|[IVX]+)$/.test(name))).toEqual([]);
  });

  test(
    'passes the audit',
    async () => {
      const { reports, failures } = await auditCatalog(catalog);
      expect(failures.map(formatFailure)).toEqual([]);
      expect(reports).toHaveLength(sounds.length);
    },
    TIMEOUT_MS,
  );
});

describe('the bundled sounds', () => {
  test('number at least 200', () => {
    expect(bundledSounds.length).toBeGreaterThanOrEqual(200);
  });

  test.each(['keys', 'synth', 'strings', 'pads', 'fx'])('include 30 in %s', category => {
    const matches = bundledSounds.filter(sound => sound.category === category);
    expect(matches.length).toBeGreaterThanOrEqual(30);
  });

  test('include 10 full kits', () => {
    const kits = bundledSounds.filter(({ engineParams }) =>
      isDrumKit(engineParamsSchema.parse(engineParams)),
    );
    expect(kits.length).toBeGreaterThanOrEqual(10);
  });

  test('include 30 for breath or continuous pitch', () => {
    const matches = bundledSounds.filter(
      ({ tags }) => tags.includes('breath') || tags.includes('continuous-pitch'),
    );
    expect(matches.length).toBeGreaterThanOrEqual(30);
  });

  test.each([
    'piano',
    'electric-piano',
    'organ',
    'clavinet',
    'mallet',
    'bass',
    'lead',
    'brass',
    'bowed',
    'plucked',
    'wind',
  ])('include a choice of %s sounds', tag => {
    const matches = bundledSounds.filter(({ tags }) => tags.includes(tag));
    expect(matches.length).toBeGreaterThanOrEqual(3);
  });
});

// The cutoff has the most effect on the last two.
test.each(['studio-piano', 'warm-pad', 'night-wind', 'acid-line', 'resonant-zap'])(
  'the audit rejects a copy of %s with its cutoff raised by 10 %%',
  async soundId => {
    const original = sounds.find(({ id }) => id === soundId)!;
    const params = engineParamsSchema.parse(original.engineParams);
    const filter = { ...params.filter, cutoffHz: params.filter.cutoffHz * 1.1 };
    const copy = { ...original, id: 'copy', engineParams: { ...params, filter } };
    const { failures } = await auditCatalog({ ...catalog, sounds: [original, copy] });
    expect(failures).toContainEqual(
      expect.objectContaining({ soundId: 'copy', check: 'duplicate' }),
    );
  },
);
