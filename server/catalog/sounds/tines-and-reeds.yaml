packId: tines-and-reeds
category: keys
sounds:
  - id: seventy-three
    name: Seventy-Three
    tags: [electric-piano, tine, soul]
    sources: [{ type: sample, sampleSetId: tine }]
    envelope:
      &tine-envelope {
        attackSeconds: 0.001,
        decaySeconds: 16,
        sustainLevel: 0,
        releaseSeconds: 0.18,
      }
    modulation: { keyToDecay: 0.5, velocityToLevel: 0.75 }
    effects: [{ type: reverb, wet: 0.08, params: { decaySeconds: 1.1 } }]
    level: 3.5

  - id: midnight-suitcase
    name: Midnight Suitcase
    tags: [electric-piano, tine, autopan, ballad]
    sources: [{ type: sample, sampleSetId: tine }]
    envelope: { <<: *tine-envelope, decaySeconds: 24, releaseSeconds: 0.5 }
    filter: { cutoffHz: 900 }
    modulation:
      keyToDecay: 0.5
      keyToCutoff: 0.7
      velocityToCutoffOctaves: 1.5
      lfo: { shape: triangle, rateHz: 3.4, panDepth: 0.9, amplitudeDepth: 0.25 }
    effects: [{ type: reverb, wet: 0.25, params: { decaySeconds: 2.8, dampingHz: 3500 } }]
    level: 3.6

  - id: fusion-tines
    name: Fusion Tines
    tags: [electric-piano, tine, overdrive, jazz]
    sources: [{ type: sample, sampleSetId: tine }]
    envelope: *tine-envelope
    filter: { type: highpass, cutoffHz: 320, resonance: 0.2 }
    modulation: { keyToDecay: 0.4 }
    effects:
      - { type: distortion, wet: 0.9, params: { drive: 0.65, toneHz: 3800 } }
      - { type: delay, wet: 0.22, params: { timeSeconds: 0.29, feedback: 0.4, toneHz: 2200 } }
    level: 1.19

  - id: west-coast-bells
    name: West Coast Bells
    tags: [electric-piano, tine, bright, eighties]
    sources: [{ type: sample, sampleSetId: bell-tine }]
    envelope: { <<: *tine-envelope, releaseSeconds: 0.3 }
    modulation: { keyToDecay: 0.5, keyToPan: 0.3 }
    effects:
      - { type: chorus, wet: 0.45, params: { rateHz: 0.6, depth: 0.6 } }
      - { type: reverb, wet: 0.18 }
    level: 3.3

  - id: tine-key-bass
    name: Tine Key Bass
    tags: [electric-piano, tine, bass]
    sources:
      - { type: sample, sampleSetId: tine, semitones: -12 }
      - { type: wave, shape: sine, semitones: -12, level: 0.08 }
    envelope: { <<: *tine-envelope, decaySeconds: 6, releaseSeconds: 0.08 }
    filter: { cutoffHz: 1400 }
    modulation: { velocityToLevel: 0.5, velocityToCutoffOctaves: 1.5 }
    level: 3.4

  - id: rewound-tines
    name: Rewound Tines
    category: pads
    tags: [electric-piano, tine, swell, ambient]
    sources: [{ type: sample, sampleSetId: bell-tine, keyToLevelDb: 3.5 }]
    envelope: { attackSeconds: 1.8, releaseSeconds: 0.12 }
    filter: { cutoffHz: 500 }
    modulation:
      {
        keyToCutoff: 0.8,
        filterEnvelope: { amountOctaves: 3.5, attackSeconds: 2, sustainLevel: 1 },
      }
    effects:
      - { type: delay, wet: 0.4, params: { timeSeconds: 0.62, feedback: 0.6 } }
      - { type: reverb, wet: 0.35, params: { decaySeconds: 5 } }
    level: 4.9

  - id: memphis-reeds
    name: Memphis Reeds
    tags: [electric-piano, reed, soul]
    sources: [{ type: sample, sampleSetId: reed-piano }]
    envelope: { attackSeconds: 0.001, decaySeconds: 11, sustainLevel: 0, releaseSeconds: 0.12 }
    modulation:
      { keyToDecay: 0.5, velocityToLevel: 0.75, lfo: { rateHz: 5.6, amplitudeDepth: 0.4 } }
    level: 4.1

  - id: cassette-reeds
    name: Cassette Reeds
    tags: [electric-piano, reed, lo-fi]
    sources:
      - { type: sample, sampleSetId: reed-piano }
      - { type: noise, color: pink, level: 0.012 }
    envelope: { attackSeconds: 0.012, decaySeconds: 14, sustainLevel: 0, releaseSeconds: 0.6 }
    filter: { type: bandpass, cutoffHz: 900 }
    modulation: { keyToDecay: 0.4, lfo: { rateHz: 2.2, pitchCents: 9 } }
    effects:
      - { type: compressor, wet: 1, params: { thresholdDb: -38, ratio: 6, makeupDb: 10 } }
      - { type: reverb, wet: 0.2, params: { dampingHz: 2000 } }
    level: 1.47

  - id: bridge-pickup-clav
    name: Bridge Pickup Clav
    tags: [clavinet, funk]
    sources: [{ type: sample, sampleSetId: clavinet }]
    envelope:
      &clav-envelope {
        attackSeconds: 0.001,
        decaySeconds: 8,
        sustainLevel: 0,
        releaseSeconds: 0.05,
      }
    modulation: { keyToDecay: 0.4, velocityToLevel: 0.6 }
    level: 3.7

  - id: talking-clav
    name: Talking Clav
    tags: [clavinet, funk, wah]
    sources: [{ type: sample, sampleSetId: clavinet }]
    envelope: *clav-envelope
    filter: { cutoffHz: 620, resonance: 0.55 }
    modulation:
      velocityToCutoffOctaves: 1
      keyToCutoff: 0.4
      filterEnvelope: { amountOctaves: 2.4, attackSeconds: 0.07, decaySeconds: 1.1 }
    effects: [{ type: distortion, wet: 0.35, params: { drive: 0.3 } }]
    level: 5.1

  - id: skank-clav
    name: Skank Clav
    tags: [clavinet, reggae, dub, muted]
    sources: [{ type: sample, sampleSetId: clavinet }]
    envelope: { <<: *clav-envelope, decaySeconds: 0.55 }
    filter: { type: highpass, cutoffHz: 420 }
    effects:
      [{ type: delay, wet: 0.35, params: { timeSeconds: 0.31, feedback: 0.55, toneHz: 1800 } }]
    level: 7.1

  - id: felt-piano
    name: Felt Piano
    tags: [piano, acoustic, soft, intimate]
    sources: [{ type: sample, sampleSetId: felt }]
    envelope: { attackSeconds: 0.001, decaySeconds: 15, sustainLevel: 0, releaseSeconds: 0.5 }
    modulation: { keyToDecay: 0.55, keyToPan: 0.45 }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 2.4, dampingHz: 3000 } }]
    level: 3.6

  - id: snowed-in
    name: Snowed In
    category: pads
    tags: [piano, ambient, cinematic]
    sources:
      - { type: sample, sampleSetId: felt }
      - {
          type: wave,
          shape: sine,
          semitones: 24,
          level: 0.03,
          envelope: { attackSeconds: 1.2, decaySeconds: 12 },
        }
    envelope: { attackSeconds: 0.09, decaySeconds: 28, sustainLevel: 0, releaseSeconds: 5 }
    effects:
      - { type: delay, wet: 0.45, params: { timeSeconds: 0.75, feedback: 0.65, toneHz: 2500 } }
      - { type: reverb, wet: 0.65, params: { decaySeconds: 10 } }
    level: 5.6

  - id: parlour-upright
    name: Parlour Upright
    tags: [piano, acoustic, upright]
    sources: [{ type: sample, sampleSetId: upright }]
    envelope:
      &upright-envelope {
        attackSeconds: 0.001,
        decaySeconds: 12,
        sustainLevel: 0,
        releaseSeconds: 0.3,
      }
    filter: { cutoffHz: 11000 }
    modulation:
      {
        keyToDecay: 0.55,
        keyToPan: 0.25,
        velocityToLevel: 0.8,
        velocityToCutoffOctaves: 2,
        keyToCutoff: 0.4,
      }
    effects: [{ type: reverb, wet: 0.12, params: { decaySeconds: 0.7 } }]
    level: 3.9

  - id: saloon-tack
    name: Saloon Tack
    tags: [piano, honky-tonk, ragtime]
    sources: [{ type: sample, sampleSetId: tack }]
    envelope: { <<: *upright-envelope, decaySeconds: 9 }
    filter: { cutoffHz: 16000 }
    modulation: { keyToDecay: 0.55, keyToPan: 0.25, velocityToCutoffOctaves: 2 }
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 0.9 } }]
    level: 3.5

  - id: touring-grand
    name: Touring Grand
    tags: [piano, electric-grand, rock]
    sources: [{ type: sample, sampleSetId: electric-grand }]
    envelope: { attackSeconds: 0.001, decaySeconds: 18, sustainLevel: 0, releaseSeconds: 0.22 }
    modulation: { keyToDecay: 0.55 }
    effects: [{ type: chorus, wet: 0.35, params: { rateHz: 0.9, depth: 0.4 } }]
    level: 3.5

  - id: pump-harmonium
    name: Pump Harmonium
    tags: [organ, reed, drone, breath]
    sources:
      - { type: sample, sampleSetId: free-reed }
      - { type: wave, shape: pulse, pulseWidth: 0.3, semitones: -12, level: 0.12 }
    envelope: { attackSeconds: 0.12, releaseSeconds: 0.2 }
    filter: { cutoffHz: 2600 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 0.7, amplitudeDepth: 0.15 } }
    effects: [{ type: reverb, wet: 0.15, params: { decaySeconds: 1.3 } }]
    level: 2.15

  - id: bal-musette
    name: Bal Musette
    tags: [accordion, reed, folk, breath]
    sources:
      - { type: sample, sampleSetId: free-reed }
      - {
          type: wave,
          shape: pulse,
          pulseWidth: 0.16,
          level: 0.22,
          unison: { voiceCount: 2, detuneCents: 24, stereoSpread: 0.5 },
        }
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.09 }
    filter: { cutoffHz: 9000 }
    modulation: { velocityToLevel: 0.4 }
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 1 } }]
    level: 1.89
