# A gap in a harmonic table is the node at the plucking point, and the filter envelope is the string's damping.
packId: core
category: strings
sounds:
  - id: nylon-guitar
    name: Nylon Guitar
    tags: [guitar, acoustic, plucked]
    sources:
      - type: harmonics
        amplitudes:
          [
            1,
            0.7,
            0.42,
            0.2,
            0.03,
            0.09,
            0.1,
            0.06,
            0.03,
            0,
            0.04,
            0.04,
            0.04,
            0.023,
            0.008,
            0.017,
            0.02,
            0.017,
            0.011,
            0.004,
            0.008,
            0.01,
          ]
      - type: noise
        color: brown
        level: 0.8
        filter: { cutoffHz: 190, resonance: 0.5 }
        envelope: { decaySeconds: 0.14 }
      - type: noise
        color: pink
        level: 0.1
        filter: { cutoffHz: 2200 }
        envelope: { decaySeconds: 0.03 }
    envelope: { attackSeconds: 0.003, decaySeconds: 4.8, sustainLevel: 0, releaseSeconds: 0.3 }
    filter: { cutoffHz: 1000 }
    modulation:
      filterEnvelope: { amountOctaves: 2, decaySeconds: 0.9 }
      keyToCutoff: 0.6
      velocityToCutoffOctaves: 1.5
      keyToDecay: 0.4
    effects: [{ type: reverb, wet: 0.15, params: { decaySeconds: 1.3 } }]
    level: 1.01

  - id: steel-string
    name: Steel String
    tags: [guitar, acoustic, folk, plucked]
    sources:
      - type: harmonics
        amplitudes:
          [
            1,
            0.9,
            0.6,
            0.5,
            0.4,
            0.25,
            0.12,
            0.02,
            0.14,
            0.18,
            0.2,
            0.2,
            0.18,
            0.14,
            0.09,
            0.05,
            0.08,
            0.11,
            0.12,
            0.12,
            0.11,
            0.09,
            0.06,
            0.029,
            0.05,
            0.07,
            0.08,
            0.08,
            0.07,
            0.05,
            0.04,
            0.018,
            0.03,
            0.04,
            0.05,
            0.05,
            0.04,
            0.03,
            0.022,
            0.011,
            0.019,
            0.025,
            0.028,
            0.028,
            0.025,
            0.02,
          ]
      - { type: noise, color: pink, level: 0.45, envelope: { decaySeconds: 0.06 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 6.5, sustainLevel: 0, releaseSeconds: 0.35 }
    filter: { cutoffHz: 2200 }
    modulation:
      filterEnvelope: { amountOctaves: 2.2, decaySeconds: 1.6 }
      keyToCutoff: 0.5
      velocityToCutoffOctaves: 1.6
      keyToDecay: 0.4
    effects: [{ type: reverb, wet: 0.13, params: { decaySeconds: 1.3, dampingHz: 8000 } }]
    level: 0.86

  - id: jangle-twelve
    name: Jangle Twelve
    tags: [guitar, twelve-string, plucked]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.17, pan: -0.3 }
      - type: wave
        shape: pulse
        pulseWidth: 0.12
        semitones: 12
        unison: { voiceCount: 2, detuneCents: 5 }
        level: 0.75
        pan: 0.3
        envelope: { attackSeconds: 0.014, decaySeconds: 5 }
    envelope: { attackSeconds: 0.002, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 0.5 }
    filter: { cutoffHz: 3600 }
    modulation:
      filterEnvelope: { amountOctaves: 1.4, decaySeconds: 1.6 }
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1.4
      keyToDecay: 0.3
    effects:
      - { type: compressor, wet: 0.7, params: { thresholdDb: -30 } }
      - { type: chorus, wet: 0.25 }
      - { type: reverb, wet: 0.16 }
    level: 0.92

  - id: clean-chorus-guitar
    name: Clean Chorus Guitar
    tags: [guitar, electric, eighties, plucked]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.45,
            0.8,
            1,
            0.7,
            0.15,
            0.35,
            0.5,
            0.35,
            0.1,
            0.17,
            0.22,
            0.2,
            0.13,
            0.07,
            0.13,
            0.15,
            0.12,
            0.06,
            0.07,
            0.1,
            0.1,
            0.07,
            0.025,
            0.06,
            0.07,
            0.06,
            0.04,
            0.027,
            0.04,
            0.05,
            0.04,
            0.016,
          ]
    envelope: { attackSeconds: 0.002, decaySeconds: 8, sustainLevel: 0, releaseSeconds: 0.2 }
    filter: { cutoffHz: 2600, resonance: 0.3 }
    modulation:
      filterEnvelope: { amountOctaves: 1, decaySeconds: 1 }
      keyToCutoff: 0.3
      velocityToCutoffOctaves: 1.5
    effects:
      - { type: compressor, wet: 1, params: { thresholdDb: -32, ratio: 5 } }
      - { type: chorus, wet: 0.55, params: { rateHz: 1.1, depth: 0.6 } }
      - { type: delay, wet: 0.24, params: { timeSeconds: 0.375, feedback: 0.3 } }
    level: 1.42

  - id: archtop
    name: Archtop
    tags: [guitar, electric, jazz, plucked]
    sources:
      - { type: harmonics, amplitudes: [1, 0.62, 0.2, 0.02, 0.07, 0.05, 0.02] }
      - type: noise
        color: pink
        level: 0.2
        filter: { cutoffHz: 1100 }
        envelope: { decaySeconds: 0.03 }
    envelope: { attackSeconds: 0.003, decaySeconds: 4, sustainLevel: 0, releaseSeconds: 0.09 }
    filter: { cutoffHz: 1000, resonance: 0.15 }
    modulation:
      filterEnvelope: { amountOctaves: 0.9, decaySeconds: 0.3 }
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1.2
      keyToDecay: 0.3
    effects:
      - { type: distortion, wet: 0.2, params: { drive: 0.25, toneHz: 3000 } }
      - { type: reverb, wet: 0.09, params: { decaySeconds: 0.9 } }
    level: 1.17

  - id: chicken-scratch
    name: Chicken Scratch
    tags: [guitar, electric, muted, funk, plucked]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.22 }
      - type: noise
        level: 0.6
        filter: { cutoffHz: 2400, resonance: 0.2 }
        envelope: { decaySeconds: 0.05 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.42, sustainLevel: 0, releaseSeconds: 0.06 }
    filter: { type: bandpass, cutoffHz: 1300, resonance: 0.2 }
    modulation:
      filterEnvelope: { amountOctaves: 1, decaySeconds: 0.12 }
      velocityToCutoffOctaves: 1
      keyToCutoff: 0.3
    effects:
      - { type: compressor, wet: 1, params: { thresholdDb: -34, ratio: 5 } }
      - { type: reverb, wet: 0.1, params: { decaySeconds: 0.7 } }
    level: 5.9

  - id: crunch-chords
    name: Crunch Chords
    tags: [guitar, electric, rock, overdrive]
    sources:
      - { type: wave, shape: sawtooth, level: 1.2 }
      - { type: wave, shape: sawtooth, semitones: 7.02, level: 0.6 }
      - { type: wave, shape: sawtooth, semitones: -12, level: 0.5 }
    envelope: { attackSeconds: 0.003, decaySeconds: 9, sustainLevel: 0, releaseSeconds: 0.09 }
    filter: { cutoffHz: 1400, resonance: 0.2 }
    modulation:
      filterEnvelope: { amountOctaves: 1.3, decaySeconds: 0.8 }
      velocityToCutoffOctaves: 1.5
      velocityToLevel: 0.4
    effects:
      - { type: distortion, wet: 1, params: { drive: 0.72, toneHz: 3800 } }
      - { type: reverb, wet: 0.12, params: { decaySeconds: 1.1 } }
    level: 0.26

  - id: desert-tremolo
    name: Desert Tremolo
    tags: [guitar, electric, twang, western]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.6,
            1,
            0.85,
            0.7,
            0.55,
            0.4,
            0.3,
            0.18,
            0.08,
            0.02,
            0.08,
            0.1,
            0.12,
            0.12,
            0.12,
            0.1,
            0.08,
            0.06,
            0.04,
            0.023,
            0.04,
            0.05,
            0.05,
            0.05,
            0.05,
            0.05,
            0.04,
            0.028,
          ]
    envelope: { attackSeconds: 0.002, decaySeconds: 8, sustainLevel: 0, releaseSeconds: 0.3 }
    filter: { cutoffHz: 1900, resonance: 0.4 }
    modulation:
      filterEnvelope: { amountOctaves: 1.2, decaySeconds: 1.2 }
      velocityToCutoffOctaves: 1.2
      velocityToLevel: 0.55
      pitchEnvelope: { semitones: 0.3, decaySeconds: 0.2 }
      lfo: { rateHz: 6, shape: triangle, amplitudeDepth: 0.75 }
    effects:
      - { type: delay, wet: 0.16, params: { timeSeconds: 0.11, feedback: 0.2 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 2.4, dampingHz: 4200 } }
    level: 1.27

  - id: lap-steel
    name: Lap Steel
    tags: [guitar, slide, country, continuous-pitch]
    sources:
      - type: harmonics
        amplitudes:
          [
            1,
            0.8,
            0.65,
            0.3,
            0.35,
            0.18,
            0.08,
            0.08,
            0.11,
            0.11,
            0.1,
            0.07,
            0.05,
            0.02,
            0.04,
            0.04,
            0.05,
            0.04,
            0.03,
            0.02,
            0.009,
            0.015,
            0.019,
            0.02,
          ]
    envelope: { attackSeconds: 0.14, decaySeconds: 13, sustainLevel: 0, releaseSeconds: 0.5 }
    filter: { cutoffHz: 2400, resonance: 0.3 }
    modulation:
      filterEnvelope: { amountOctaves: 0.7, decaySeconds: 2 }
      pitchEnvelope: { semitones: -1, decaySeconds: 0.3 }
      lfo: { rateHz: 5, delaySeconds: 0.5, pitchCents: 14 }
    effects:
      - { type: delay, wet: 0.18, params: { timeSeconds: 0.3, feedback: 0.25 } }
      - { type: reverb, wet: 0.24, params: { decaySeconds: 2.3 } }
    level: 1.16

  - id: celtic-harp
    name: Celtic Harp
    tags: [harp, folk, plucked]
    sources:
      - type: harmonics
        amplitudes: [1, 0.35, 0.16, 0.04, 0.04, 0.02]
        envelope: { decaySeconds: 1.2, sustainLevel: 0.45 }
      - type: wave
        shape: triangle
        semitones: 12
        level: 0.25
        envelope: { decaySeconds: 0.35 }
        velocityToLevel: 0.4
    envelope: { attackSeconds: 0.003, decaySeconds: 5.5, sustainLevel: 0, releaseSeconds: 3.5 }
    modulation: { keyToDecay: 0.55, keyToPan: 0.5 }
    effects: [{ type: reverb, wet: 0.28, params: { decaySeconds: 2.6 } }]
    level: 1.28

  - id: pizzicato
    name: Pizzicato
    tags: [ensemble, orchestral, plucked]
    sources:
      - { type: wave, shape: sawtooth }
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 11, stereoSpread: 0.8 }
        level: 0.55
      - type: noise
        color: brown
        level: 0.8
        filter: { cutoffHz: 280, resonance: 0.4 }
        envelope: { decaySeconds: 0.1 }
    envelope: { attackSeconds: 0.004, decaySeconds: 0.8, sustainLevel: 0, releaseSeconds: 0.5 }
    filter: { cutoffHz: 600, resonance: 0.15 }
    modulation:
      filterEnvelope: { amountOctaves: 1.9, decaySeconds: 0.2 }
      keyToCutoff: 0.7
      velocityToCutoffOctaves: 1.2
      keyToDecay: 0.25
      velocityToLevel: 0.55
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 1.9 } }]
    level: 1.76

  - id: porch-banjo
    name: Porch Banjo
    tags: [banjo, bluegrass, plucked]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.08
        filter: { type: highpass, cutoffHz: 420, resonance: 0.3 }
      - type: fm
        ratio: 3
        index: 2
        level: 0.4
        indexEnvelope: { decaySeconds: 0.12 }
        envelope: { decaySeconds: 0.5 }
      - type: noise
        level: 0.4
        filter: { cutoffHz: 1500, resonance: 0.4 }
        envelope: { decaySeconds: 0.05 }
    envelope: { attackSeconds: 0.002, decaySeconds: 2, sustainLevel: 0, releaseSeconds: 0.5 }
    filter: { cutoffHz: 3400 }
    modulation:
      filterEnvelope: { amountOctaves: 1.4, decaySeconds: 0.3 }
      velocityToCutoffOctaves: 1.2
      keyToDecay: 0.25
      velocityToLevel: 0.5
      pitchEnvelope: { semitones: 0.4, decaySeconds: 0.07 }
    effects:
      - { type: distortion, wet: 0.4, params: { drive: 0.25, toneHz: 9000 } }
      - { type: reverb, wet: 0.08, params: { decaySeconds: 0.7 } }
    level: 0.95

  - id: gondola-mandolin
    name: Gondola Mandolin
    tags: [mandolin, tremolo, folk, plucked]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.15
        unison: { voiceCount: 2, detuneCents: 5, stereoSpread: 0.3 }
        filter: { type: highpass, cutoffHz: 300 }
    envelope: { attackSeconds: 0.003, decaySeconds: 6, sustainLevel: 0.4, releaseSeconds: 0.3 }
    filter: { cutoffHz: 2300, resonance: 0.2 }
    modulation:
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1.2
      lfo: { rateHz: 11, shape: rampDown, amplitudeDepth: 0.8, cutoffOctaves: 0.9 }
    effects: [{ type: reverb, wet: 0.17, params: { decaySeconds: 1.3 } }]
    level: 1.48

  # The index rises after the pluck, as the buzz of the curved bridge does.
  - id: sitar
    name: Sitar
    tags: [sitar, indian, plucked, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.08
        envelope: { decaySeconds: 2.5, sustainLevel: 0.4 }
      - type: fm
        index: 11
        level: 0.7
        indexEnvelope: { attackSeconds: 0.25, decaySeconds: 5, sustainLevel: 0.25 }
        keyToIndex: 0.5
        velocityToIndex: 0.2
        filter: { type: highpass, cutoffHz: 1500 }
      - type: harmonics
        amplitudes: [0, 1, 1, 0.7, 0, 0.5]
        level: 0.15
        unison: { voiceCount: 2, detuneCents: 5, stereoSpread: 0.8 }
        envelope: { attackSeconds: 0.4, decaySeconds: 8 }
    envelope: { attackSeconds: 0.002, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 1.6 }
    modulation: { velocityToLevel: 0.5, pitchEnvelope: { semitones: -0.8, decaySeconds: 0.16 } }
    effects:
      - { type: distortion, wet: 0.3, params: { drive: 0.25, toneHz: 12000 } }
      - { type: reverb, wet: 0.2, params: { decaySeconds: 2.2, dampingHz: 9000 } }
    level: 0.67

  - id: garden-koto
    name: Garden Koto
    tags: [koto, japanese, plucked, continuous-pitch]
    sources:
      - type: fm
        ratio: 3
        index: 2.3
        indexEnvelope: { decaySeconds: 0.5, sustainLevel: 0.15 }
        velocityToIndex: 0.6
      - type: harmonics
        amplitudes: [1, 0.8, 0.2, 0.4]
        level: 0.6
        envelope: { decaySeconds: 1.5 }
      - type: noise
        level: 0.3
        filter: { cutoffHz: 2000, resonance: 0.4 }
        envelope: { decaySeconds: 0.03 }
    envelope: { attackSeconds: 0.002, decaySeconds: 3, sustainLevel: 0, releaseSeconds: 1.6 }
    modulation: { keyToDecay: 0.35, pitchEnvelope: { semitones: 0.6, decaySeconds: 0.14 } }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.8 } }]
    level: 0.83

  - id: shamisen
    name: Shamisen
    tags: [shamisen, japanese, plucked]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.3,
            0.5,
            1,
            0.4,
            0.8,
            0.3,
            0.6,
            0.2,
            0.4,
            0.15,
            0.35,
            0.1,
            0.29,
            0.08,
            0.24,
            0.07,
            0.2,
            0.05,
            0.17,
            0.05,
            0.14,
            0.04,
            0.12,
            0.03,
            0.1,
            0.026,
            0.08,
            0.022,
            0.07,
            0.018,
            0.05,
            0.015,
          ]
        envelope: { decaySeconds: 0.8, sustainLevel: 0.3 }
      - type: noise
        color: pink
        level: 1
        filter: { cutoffHz: 650, resonance: 0.3 }
        envelope: { decaySeconds: 0.07 }
    envelope: { attackSeconds: 0.002, decaySeconds: 2.2, sustainLevel: 0, releaseSeconds: 0.4 }
    modulation: { velocityToLevel: 0.5, pitchEnvelope: { semitones: 1, decaySeconds: 0.08 } }
    effects:
      - { type: distortion, wet: 0.55, params: { toneHz: 7000 } }
      - { type: reverb, wet: 0.12, params: { decaySeconds: 1 } }
    level: 1.3

  - id: oud
    name: Oud
    tags: [oud, arabic, plucked, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, filter: { type: lowpass, cutoffHz: 1500, resonance: 0.3 } }
      - { type: wave, shape: pulse, pulseWidth: 0.2, cents: 6, level: 0.4 }
      - type: noise
        color: pink
        level: 0.5
        filter: { cutoffHz: 1700, resonance: 0.3 }
        envelope: { decaySeconds: 0.04 }
    envelope: { attackSeconds: 0.002, decaySeconds: 2.1, sustainLevel: 0, releaseSeconds: 0.35 }
    filter: { cutoffHz: 1100 }
    modulation:
      filterEnvelope: { amountOctaves: 1.7, decaySeconds: 0.3 }
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1.3
      velocityToLevel: 0.55
      pitchEnvelope: { semitones: -0.5, decaySeconds: 0.1 }
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.4 } }]
    level: 1.17

  - id: hammered-dulcimer
    name: Hammered Dulcimer
    tags: [dulcimer, folk, struck]
    sources:
      - type: harmonics
        amplitudes:
          [
            0.8,
            1,
            0.7,
            0.75,
            0.5,
            0.45,
            0.2,
            0.3,
            0.24,
            0.25,
            0.22,
            0.17,
            0.11,
            0.05,
            0.09,
            0.11,
            0.12,
            0.11,
            0.08,
            0.05,
            0.023,
            0.04,
            0.05,
            0.06,
            0.05,
            0.04,
            0.025,
            0.011,
            0.02,
            0.025,
          ]
        unison: { voiceCount: 3, detuneCents: 4, stereoSpread: 0.6 }
        envelope: { decaySeconds: 0.9, sustainLevel: 0.3 }
      - type: noise
        level: 0.3
        filter: { cutoffHz: 3000, resonance: 0.3 }
        envelope: { decaySeconds: 0.03 }
    envelope: { attackSeconds: 0.002, decaySeconds: 6, sustainLevel: 0, releaseSeconds: 4.5 }
    filter: { cutoffHz: 3000 }
    modulation:
      filterEnvelope: { amountOctaves: 1.6, decaySeconds: 1 }
      velocityToCutoffOctaves: 1.6
      keyToCutoff: 0.5
      keyToDecay: 0.3
    effects:
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.06, feedback: 0.15, toneHz: 7000 } }
      - { type: reverb, wet: 0.2 }
    level: 1.33

  - id: ukulele
    name: Ukulele
    tags: [ukulele, acoustic, plucked]
    sources:
      - { type: harmonics, amplitudes: [0.7, 1, 0.3, 0.35, 0.2, 0.04, 0.1, 0.08, 0.03, 0.04, 0.02] }
      - type: noise
        color: pink
        level: 0.5
        filter: { cutoffHz: 520, resonance: 0.5 }
        envelope: { decaySeconds: 0.07 }
    envelope: { attackSeconds: 0.003, decaySeconds: 1.9, sustainLevel: 0, releaseSeconds: 0.2 }
    filter: { cutoffHz: 1500, resonance: 0.15 }
    modulation:
      filterEnvelope: { amountOctaves: 1.3, decaySeconds: 0.25 }
      keyToCutoff: 0.5
      velocityToCutoffOctaves: 1
      velocityToLevel: 0.55
      keyToDecay: 0.2
    effects: [{ type: reverb, wet: 0.08, params: { decaySeconds: 0.6 } }]
    level: 1.25

  - id: kora-cascade
    name: Kora Cascade
    tags: [kora, harp, arpeggio, african, plucked]
    sources:
      - type: harmonics
        amplitudes: [1, 0.3, 0.5, 0.1, 0.22, 0.05, 0.1]
        envelope: { decaySeconds: 0.6, sustainLevel: 0.3 }
      - type: noise
        level: 0.08
        filter: { cutoffHz: 5200, resonance: 0.4 }
        envelope: { decaySeconds: 0.4 }
    envelope: { attackSeconds: 0.002, decaySeconds: 2.4, sustainLevel: 0, releaseSeconds: 1.8 }
    modulation: { keyToPan: 0.8 }
    groove: { arpeggiatorMode: down, rate: 1/8T }
    effects: [{ type: reverb, wet: 0.18, params: { decaySeconds: 1.6 } }]
    level: 1.34
