# Pianos, clavinets and harpsichords.
packId: core
category: keys
sounds:
  # A fast bright layer over a slow dark one gives the two-stage decay of a struck string.
  - id: studio-piano
    name: Studio Piano
    tags: [piano, acoustic]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.7,
            1,
            0.55,
            0.5,
            0.4,
            0.26,
            0.2,
            0.03,
            0.11,
            0.14,
            0.15,
            0.14,
            0.12,
            0.09,
            0.05,
            0.025,
            0.04,
            0.05,
            0.06,
            0.05,
            0.04,
            0.03,
            0.02,
            0.01,
            0.016,
            0.02,
            0.021,
            0.02,
            0.016,
            0.012,
            0.008,
            0.004,
          ]
        envelope: { decaySeconds: 3.2, sustainLevel: 0.2 }
      - type: harmonics
        amplitudes: [1, 0.8, 0.4, 0.3, 0.22, 0.13, 0.08, 0.01, 0.04, 0.04]
        cents: 1
        level: 0.55
      - type: noise
        color: pink
        level: 0.5
        filter: { type: lowpass, cutoffHz: 900 }
        envelope: { decaySeconds: 0.07 }
        velocityToLevel: 0.3
    envelope: { attackSeconds: 0.002, decaySeconds: 17, sustainLevel: 0, releaseSeconds: 0.25 }
    filter: { cutoffHz: 1900 }
    modulation:
      filterEnvelope: { amountOctaves: 1.8, decaySeconds: 2.6 }
      velocityToCutoffOctaves: 2.4
      keyToCutoff: 0.5
      keyToDecay: 0.6
      keyToPan: 0.45
      velocityToLevel: 0.75
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.7 } }]
    level: 0.62

  - id: rock-piano
    name: Rock Piano
    tags: [piano, bright, rock]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.7,
            1,
            0.8,
            0.7,
            0.6,
            0.55,
            0.45,
            0.12,
            0.24,
            0.3,
            0.33,
            0.31,
            0.27,
            0.2,
            0.13,
            0.06,
            0.11,
            0.14,
            0.15,
            0.14,
            0.12,
            0.09,
            0.06,
            0.029,
            0.05,
            0.06,
            0.07,
            0.06,
            0.06,
            0.04,
            0.027,
            0.013,
            0.023,
            0.029,
            0.03,
            0.03,
            0.025,
            0.019,
            0.013,
            0.006,
          ]
        envelope: { decaySeconds: 3, sustainLevel: 0.25 }
      - { type: harmonics, amplitudes: [1, 0.7, 0.6, 0.4, 0.3, 0.2, 0.15], cents: -1.5, level: 0.3 }
      - { type: noise, level: 0.25, filter: { cutoffHz: 2800 }, envelope: { decaySeconds: 0.05 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 12, sustainLevel: 0, releaseSeconds: 0.16 }
    filter: { cutoffHz: 4200 }
    modulation:
      filterEnvelope: { amountOctaves: 1.3, decaySeconds: 1.5 }
      velocityToCutoffOctaves: 2.2
      keyToCutoff: 0.5
      keyToDecay: 0.5
      keyToPan: 0.35
    effects:
      - { type: compressor, wet: 0.7, params: { thresholdDb: -28, ratio: 3 } }
      - { type: reverb, wet: 0.12, params: { decaySeconds: 1.1 } }
    level: 0.9

  - id: lullaby-piano
    name: Lullaby Piano
    tags: [piano, soft, felt]
    sources:
      - type: harmonics
        amplitudes: [1, 0.42, 0.14, 0.07, 0.02]
        envelope: { decaySeconds: 2, sustainLevel: 0.2 }
      - type: noise
        color: brown
        level: 0.5
        filter: { type: lowpass, cutoffHz: 420 }
        envelope: { decaySeconds: 0.12 }
    envelope: { attackSeconds: 0.007, decaySeconds: 10, sustainLevel: 0, releaseSeconds: 0.5 }
    filter: { cutoffHz: 620 }
    modulation:
      filterEnvelope: { amountOctaves: 0.8, decaySeconds: 1 }
      velocityToCutoffOctaves: 1.2
      keyToCutoff: 0.7
      keyToDecay: 0.5
      keyToPan: 0.3
    effects: [{ type: reverb, wet: 0.32, params: { decaySeconds: 3.4, dampingHz: 2800 } }]
    level: 1.38

  - id: honky-tonk
    name: Honky-Tonk
    tags: [piano, ragtime, detuned]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.6,
            0.8,
            1,
            0.5,
            0.6,
            0.35,
            0.3,
            0.2,
            0.06,
            0.1,
            0.12,
            0.13,
            0.13,
            0.11,
            0.09,
            0.07,
            0.04,
            0.022,
            0.04,
            0.05,
            0.05,
            0.05,
            0.04,
            0.04,
            0.026,
            0.017,
            0.008,
            0.013,
          ]
        unison: { voiceCount: 2, detuneCents: 11, stereoSpread: 0.3 }
        envelope: { decaySeconds: 2.4, sustainLevel: 0.35 }
      - type: noise
        level: 0.2
        filter: { cutoffHz: 3600, resonance: 0.3 }
        envelope: { decaySeconds: 0.04 }
    envelope: { attackSeconds: 0.002, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 0.2 }
    filter: { type: highpass, cutoffHz: 140 }
    modulation: { keyToDecay: 0.4, velocityToLevel: 0.55 }
    effects:
      - { type: compressor, wet: 0.6, params: { thresholdDb: -26, ratio: 3 } }
      - { type: reverb, wet: 0.14, params: { decaySeconds: 0.8 } }
    level: 0.94

  - id: rave-piano
    name: Rave Piano
    tags: [piano, house, stab, dance]
    sources:
      - { type: fm, index: 3, indexEnvelope: { decaySeconds: 1.2, sustainLevel: 0.45 } }
      - type: fm
        ratio: 3
        index: 2
        semitones: 12
        level: 0.55
        indexEnvelope: { decaySeconds: 0.8, sustainLevel: 0.3 }
      - { type: wave, shape: sawtooth, level: 0.3, filter: { type: lowpass, cutoffHz: 4000 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 3.2, sustainLevel: 0, releaseSeconds: 0.14 }
    modulation: { velocityToLevel: 0.4 }
    effects:
      - { type: compressor, wet: 1, params: { thresholdDb: -30, ratio: 6 } }
      - { type: reverb, wet: 0.22, params: { decaySeconds: 1.5, dampingHz: 11000 } }
    level: 1.35

  - id: toy-piano
    name: Toy Piano
    tags: [piano, toy, rods]
    sources:
      - { type: wave, shape: sine, semitones: 12, envelope: { decaySeconds: 1.6 } }
      - { type: wave, shape: sine, semitones: 43.73, level: 0.5, envelope: { decaySeconds: 0.5 } }
      - { type: wave, shape: sine, semitones: 30.73, level: 0.3, envelope: { decaySeconds: 0.7 } }
      - type: noise
        level: 0.5
        filter: { cutoffHz: 1300, resonance: 0.3 }
        envelope: { decaySeconds: 0.05 }
    envelope: { attackSeconds: 0.002, decaySeconds: 2.6, sustainLevel: 0, releaseSeconds: 1.2 }
    modulation: { keyToDecay: 0.25 }
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 0.5 } }]
    level: 1.16

  - id: funk-clav
    name: Funk Clav
    tags: [clavinet, clav, funk]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.09 }
      - type: wave
        shape: pulse
        pulseWidth: 0.3
        semitones: 12
        level: 0.3
        envelope: { decaySeconds: 0.5 }
    envelope: { attackSeconds: 0.002, decaySeconds: 4.5, sustainLevel: 0, releaseSeconds: 0.04 }
    filter: { cutoffHz: 2400, resonance: 0.25 }
    modulation:
      filterEnvelope: { amountOctaves: 1.8, decaySeconds: 0.7 }
      velocityToCutoffOctaves: 2.2
      keyToCutoff: 0.4
      keyToDecay: 0.4
    effects:
      - { type: compressor, wet: 0.8, params: { thresholdDb: -28 } }
      - { type: reverb, wet: 0.06, params: { decaySeconds: 0.6 } }
    level: 0.94

  - id: auto-wah-clav
    name: Auto-Wah Clav
    tags: [clavinet, clav, wah, funk]
    sources: [{ type: wave, shape: pulse, pulseWidth: 0.14 }]
    envelope: { attackSeconds: 0.002, decaySeconds: 5, sustainLevel: 0, releaseSeconds: 0.05 }
    filter: { cutoffHz: 480, resonance: 0.72 }
    modulation:
      filterEnvelope: { amountOctaves: 2.8, attackSeconds: 0.05, decaySeconds: 1.1 }
      velocityToCutoffOctaves: 1.4
      keyToCutoff: 0.3
    effects: [{ type: distortion, wet: 0.4, params: { drive: 0.35 } }]
    level: 1.28

  - id: muted-clav
    name: Muted Clav
    tags: [clavinet, clav, reggae, muted]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.2 }
      - type: noise
        level: 0.3
        filter: { cutoffHz: 1800, resonance: 0.3 }
        envelope: { decaySeconds: 0.03 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.9, sustainLevel: 0, releaseSeconds: 0.04 }
    filter: { cutoffHz: 1100, resonance: 0.3 }
    modulation:
      filterEnvelope: { amountOctaves: 2, decaySeconds: 0.2 }
      velocityToCutoffOctaves: 1.5
      keyToCutoff: 0.5
      velocityToLevel: 0.5
    effects:
      - { type: distortion, wet: 0.6, params: { drive: 0.35 } }
      - { type: delay, wet: 0.16, params: { timeSeconds: 0.19, feedback: 0.25, toneHz: 2200 } }
    level: 1.97

  - id: baroque-harpsichord
    name: Baroque Harpsichord
    tags: [harpsichord, baroque, plucked]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.07, filter: { type: highpass, cutoffHz: 320 } }
      - { type: wave, shape: sawtooth, semitones: 12, level: 0.5, envelope: { decaySeconds: 2.5 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 0.22 }
    filter: { cutoffHz: 6500 }
    modulation:
      filterEnvelope: { amountOctaves: 1.2, decaySeconds: 2 }
      velocityToLevel: 0.1
      keyToDecay: 0.45
      keyToPan: 0.35
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.7, dampingHz: 8000 } }]
    level: 0.63

  - id: clavichord
    name: Clavichord
    tags: [clavichord, early-music, intimate, continuous-pitch]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.35,
            0.7,
            1,
            0.6,
            0.25,
            0.45,
            0.3,
            0.1,
            0.18,
            0.12,
            0.07,
            0.11,
            0.12,
            0.1,
            0.07,
            0.03,
            0.06,
            0.08,
            0.07,
            0.05,
            0.024,
            0.04,
            0.05,
            0.05,
            0.04,
            0.021,
            0.019,
            0.03,
            0.03,
            0.027,
          ]
      - type: noise
        color: brown
        level: 0.4
        filter: { type: lowpass, cutoffHz: 300 }
        envelope: { decaySeconds: 0.06 }
    envelope: { attackSeconds: 0.002, decaySeconds: 3.2, sustainLevel: 0, releaseSeconds: 0.07 }
    filter: { cutoffHz: 1900 }
    modulation:
      filterEnvelope: { amountOctaves: 1, decaySeconds: 0.5 }
      keyToCutoff: 0.6
      keyToDecay: 0.4
      velocityToLevel: 0.6
      pitchEnvelope: { semitones: 0.25, decaySeconds: 0.12 }
    effects: [{ type: reverb, wet: 0.08, params: { decaySeconds: 0.5 } }]
    level: 0.83
