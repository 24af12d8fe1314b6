# Files load in name order, which the browser keeps. The first sound here is the first-launch default.
packId: core
category: keys
sounds:
  # The FM index follows velocity: soft notes are almost a sine, and hard ones bark.
  - id: stage-tines
    name: Stage Tines
    tags: [electric-piano, piano, tines, soul]
    sources:
      - type: fm
        index: 2.6
        indexEnvelope: { decaySeconds: 3.5, sustainLevel: 0.25 }
        velocityToIndex: 0.8
        keyToIndex: 0.5
      - type: harmonics
        amplitudes: [1, 0.25, 0.2, 0.22, 0.16, 0.12, 0.07, 0.05, 0.03, 0.02]
        level: 0.55
        velocityToLevel: 0.5
        envelope: { decaySeconds: 4, sustainLevel: 0.1 }
      - type: harmonics
        amplitudes: [1, 0, 0.22]
        semitones: 33.93
        level: 0.23
        velocityToLevel: 0.4
        keyToLevelDb: -4
        envelope: { decaySeconds: 0.5 }
    envelope: { attackSeconds: 0.002, decaySeconds: 13, sustainLevel: 0, releaseSeconds: 0.22 }
    modulation: { keyToDecay: 0.45, velocityToLevel: 0.65, lfo: { rateHz: 3.6, panDepth: 0.22 } }
    effects: [{ type: reverb, wet: 0.14, params: { decaySeconds: 1.6 } }]
    level: 0.72

  - id: glass-keys
    name: Glass Keys
    tags: [electric-piano, piano, fm, ballad]
    sources:
      - { type: fm, index: 1.4, indexEnvelope: { decaySeconds: 3 } }
      - type: fm
        ratio: 14
        index: 1.3
        level: 0.5
        indexEnvelope: { decaySeconds: 1.6 }
        velocityToIndex: 0.7
        envelope: { decaySeconds: 2.5 }
    envelope: { attackSeconds: 0.002, decaySeconds: 9, sustainLevel: 0, releaseSeconds: 0.35 }
    modulation: { keyToDecay: 0.3 }
    effects:
      - { type: chorus, wet: 0.35, params: { rateHz: 0.6 } }
      - { type: reverb, wet: 0.2, params: { decaySeconds: 2.4, dampingHz: 9000 } }
    level: 0.7

  - id: reed-piano
    name: Reed Piano
    tags: [electric-piano, piano, reed, tremolo]
    sources:
      - { type: harmonics, amplitudes: [1, 0.25, 0.6, 0.12, 0.32, 0.05, 0.14, 0.02, 0.06] }
      - type: wave
        shape: pulse
        pulseWidth: 0.2
        level: 0.8
        velocityToLevel: 0.6
        envelope: { decaySeconds: 2.6 }
    envelope: { attackSeconds: 0.002, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 0.12 }
    filter: { cutoffHz: 2800 }
    modulation:
      velocityToCutoffOctaves: 2
      keyToCutoff: 0.5
      keyToDecay: 0.5
      lfo: { rateHz: 5.6, amplitudeDepth: 0.45 }
    effects:
      - { type: distortion, wet: 0.35, params: { drive: 0.3, toneHz: 5000 } }
      - { type: reverb, wet: 0.1, params: { decaySeconds: 1.2 } }
    level: 0.93

  - id: velvet-ballad
    name: Velvet Ballad
    tags: [electric-piano, piano, mellow, jazz]
    sources:
      - { type: harmonics, amplitudes: [1, 0.16, 0.04, 0.015] }
      - type: wave
        shape: sine
        semitones: 24
        level: 0.07
        velocityToLevel: 0.6
        envelope: { decaySeconds: 1.2 }
    envelope: { attackSeconds: 0.004, decaySeconds: 16, sustainLevel: 0, releaseSeconds: 0.4 }
    modulation:
      keyToDecay: 0.35
      velocityToLevel: 0.6
      lfo: { rateHz: 2.4, shape: triangle, panDepth: 0.65 }
    effects: [{ type: reverb, wet: 0.22, params: { decaySeconds: 2.6, dampingHz: 3500 } }]
    level: 0.67

  - id: barking-tines
    name: Barking Tines
    tags: [electric-piano, piano, overdrive, funk]
    sources:
      - type: fm
        index: 4.2
        indexEnvelope: { decaySeconds: 2.2, sustainLevel: 0.35 }
        velocityToIndex: 0.7
        keyToIndex: 0.5
      - { type: wave, shape: sine, semitones: 31.86, level: 0.25, envelope: { decaySeconds: 0.25 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 8, sustainLevel: 0, releaseSeconds: 0.1 }
    modulation: { keyToDecay: 0.4 }
    effects:
      - { type: distortion, wet: 0.8, params: { drive: 0.48, toneHz: 4200 } }
      - { type: reverb, wet: 0.08, params: { decaySeconds: 0.9 } }
    level: 0.61

  - id: phase-shift-keys
    name: Phase Shift Keys
    tags: [electric-piano, piano, phaser, seventies]
    sources:
      - type: fm
        index: 2.8
        indexEnvelope: { decaySeconds: 6, sustainLevel: 0.5 }
        keyToIndex: 0.4
      - { type: fm, ratio: 3, index: 0.9, level: 0.4, envelope: { decaySeconds: 4 } }
    envelope: { attackSeconds: 0.003, decaySeconds: 14, sustainLevel: 0, releaseSeconds: 0.3 }
    filter: { cutoffHz: 1300, resonance: 0.5 }
    modulation: { lfo: { rateHz: 0.7, shape: triangle, cutoffOctaves: 1.3 } }
    effects:
      - { type: chorus, wet: 0.55, params: { rateHz: 0.35, depth: 0.9 } }
      - { type: reverb, wet: 0.15 }
    level: 1.31

  - id: sticky-pads
    name: Sticky Pads
    tags: [electric-piano, piano, sixties, reed]
    sources:
      - { type: harmonics, amplitudes: [1, 0.9, 0.12, 0.35, 0.05, 0.12, 0.02, 0.04] }
      - type: wave
        shape: square
        semitones: 12
        level: 0.25
        velocityToLevel: 0.6
        envelope: { decaySeconds: 0.35 }
    envelope: { attackSeconds: 0.003, decaySeconds: 3.6, sustainLevel: 0, releaseSeconds: 0.05 }
    filter: { type: highpass, cutoffHz: 170 }
    modulation: { keyToDecay: 0.35, velocityToLevel: 0.4 }
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 0.7, dampingHz: 4000 } }]
    level: 0.74

  - id: dusty-cassette
    name: Dusty Cassette
    tags: [electric-piano, piano, lo-fi, tape]
    sources:
      - { type: harmonics, amplitudes: [1, 0.5, 0.2, 0.12, 0.03] }
      - { type: noise, color: pink, level: 0.035, filter: { cutoffHz: 2500 } }
    envelope: { attackSeconds: 0.012, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 0.3 }
    filter: { cutoffHz: 950 }
    modulation: { velocityToCutoffOctaves: 1, lfo: { rateHz: 0.9, pitchCents: 13 } }
    effects:
      - { type: compressor, wet: 1, params: { thresholdDb: -32 } }
      - { type: delay, wet: 0.18, params: { timeSeconds: 0.28, feedback: 0.25, toneHz: 1400 } }
    level: 1.87

  - id: electric-grand
    name: Electric Grand
    tags: [piano, electric-grand, pop]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.5,
            1,
            0.75,
            0.5,
            0.55,
            0.3,
            0.32,
            0.1,
            0.18,
            0.1,
            0.08,
            0.06,
            0.09,
            0.06,
            0.04,
            0.019,
            0.03,
            0.04,
            0.04,
            0.04,
            0.03,
            0.024,
            0.015,
            0.007,
            0.012,
            0.015,
            0.016,
            0.015,
          ]
      - type: fm
        ratio: 5
        index: 1.6
        level: 0.35
        cents: 2
        envelope: { decaySeconds: 0.9 }
        velocityToLevel: 0.4
    envelope: { attackSeconds: 0.002, decaySeconds: 8, sustainLevel: 0, releaseSeconds: 0.18 }
    filter: { cutoffHz: 2400 }
    modulation:
      filterEnvelope: { amountOctaves: 1.6, decaySeconds: 2.5 }
      velocityToCutoffOctaves: 2
      keyToCutoff: 0.5
      keyToDecay: 0.5
    effects:
      - { type: chorus, wet: 0.3, params: { rateHz: 0.9, depth: 0.35 } }
      - { type: reverb, wet: 0.12, params: { decaySeconds: 1.4 } }
    level: 0.73

  - id: hollow-body-keys
    name: Hollow Body Keys
    tags: [electric-piano, piano, fm, hollow]
    sources:
      - type: fm
        ratio: 2
        index: 2.2
        indexEnvelope: { decaySeconds: 2.4, sustainLevel: 0.12 }
        velocityToIndex: 0.7
      - type: harmonics
        amplitudes: [1, 0, 0, 0, 0, 0, 0, 0.35, 0, 0.35]
        semitones: 12
        level: 0.14
        envelope: { decaySeconds: 0.7 }
    envelope: { attackSeconds: 0.002, decaySeconds: 6, sustainLevel: 0, releaseSeconds: 0.45 }
    modulation: { keyToDecay: 0.3 }
    effects:
      - { type: delay, wet: 0.22, params: { timeSeconds: 0.375, feedback: 0.3, toneHz: 3000 } }
      - { type: reverb, wet: 0.15 }
    level: 0.82
