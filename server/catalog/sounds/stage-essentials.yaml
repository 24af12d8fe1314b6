packId: stage-essentials
category: keys
sounds:
  - id: grand-piano
    name: Grand Piano
    tags: [piano, acoustic]
    sources: [{ type: sample, sampleSetId: grand }]
    envelope: { attackSeconds: 0.001, decaySeconds: 17, sustainLevel: 0, releaseSeconds: 0.4 }
    filter: { cutoffHz: 3200 }
    modulation:
      velocityToLevel: 0.85
      velocityToCutoffOctaves: 1.8
      keyToCutoff: 0.5
      keyToDecay: 0.55
      keyToPan: 0.35
      filterEnvelope: { amountOctaves: 2.2, decaySeconds: 22 }
    effects: [{ type: reverb, wet: 0.14, params: { decaySeconds: 1.8 } }]
    level: 3.9

  - id: piano-and-pad
    name: Piano and Pad
    tags: [piano, layer, ballad, worship]
    sources:
      - { type: sample, sampleSetId: grand, envelope: { decaySeconds: 14 } }
      - type: wave
        shape: sawtooth
        level: 0.13
        unison: { voiceCount: 2, detuneCents: 8, stereoSpread: 0.8 }
        envelope: { attackSeconds: 0.9, sustainLevel: 1 }
        filter: { type: lowpass, cutoffHz: 900, keyToCutoff: 0.5 }
    envelope: { attackSeconds: 0.001, releaseSeconds: 1.8 }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 3.6 } }]
    level: 3.9

  - id: house-piano
    name: House Piano
    tags: [piano, dance, bright]
    sources:
      - { type: sample, sampleSetId: grand }
      - {
          type: fm,
          ratio: 3,
          index: 2.2,
          semitones: 12,
          level: 0.14,
          indexEnvelope: { decaySeconds: 1.5 },
          envelope: { decaySeconds: 2.5 },
        }
    envelope: { attackSeconds: 0.001, decaySeconds: 6, sustainLevel: 0, releaseSeconds: 0.12 }
    filter: { type: highpass, cutoffHz: 300 }
    modulation: { velocityToLevel: 0.4 }
    effects:
      - { type: compressor, wet: 1, params: { thresholdDb: -34, ratio: 5, makeupDb: 8 } }
      - { type: chorus, wet: 0.2 }
    level: 1.44

  - id: string-orchestra
    name: String Orchestra
    category: strings
    tags: [bowed, section, orchestral]
    sources: [{ type: sample, sampleSetId: string-section }]
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.8 }
    filter: { cutoffHz: 11000 }
    modulation: { velocityToCutoffOctaves: 2, keyToPan: -0.45 }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 2.6 } }]
    level: 3.1

  - id: classical-guitar
    name: Classical Guitar
    category: strings
    tags: [guitar, plucked, nylon, acoustic]
    sources: [{ type: sample, sampleSetId: nylon-guitar }]
    envelope: { attackSeconds: 0.001, decaySeconds: 9, sustainLevel: 0, releaseSeconds: 0.3 }
    modulation: { keyToDecay: 0.4, velocityToLevel: 0.8 }
    effects: [{ type: reverb, wet: 0.15, params: { decaySeconds: 1.5 } }]
    level: 3.8

  - id: session-bass
    name: Session Bass
    category: strings
    tags: [bass, electric, fingered]
    sources: [{ type: sample, sampleSetId: finger-bass }]
    envelope: { attackSeconds: 0.001, decaySeconds: 15, sustainLevel: 0, releaseSeconds: 0.1 }
    modulation: { keyToDecay: 0.3, velocityToLevel: 0.55 }
    level: 3.2

  - id: concert-flute
    name: Concert Flute
    category: synth
    tags: [wind, woodwind, breath]
    sources: [{ type: sample, sampleSetId: flute }]
    envelope: { releaseSeconds: 0.2 }
    filter: { cutoffHz: 10000 }
    effects: [{ type: reverb, wet: 0.24, params: { decaySeconds: 2.2 } }]
    level: 3
