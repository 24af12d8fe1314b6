# Chords, plucks and arpeggios.
packId: core
category: synth
sounds:
  - id: chorus-poly
    name: Chorus Poly
    tags: [poly, analog, eighties]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.35 }
      - { type: wave, shape: sawtooth, level: 0.7 }
      - { type: wave, shape: square, semitones: -12, level: 0.35 }
    envelope: { attackSeconds: 0.004, decaySeconds: 3, sustainLevel: 0.45, releaseSeconds: 0.45 }
    filter: { cutoffHz: 1100, resonance: 0.2 }
    modulation:
      filterEnvelope: { amountOctaves: 2, decaySeconds: 1.8, sustainLevel: 0.15 }
      keyToCutoff: 0.6
      velocityToCutoffOctaves: 1.2
      velocityToLevel: 0.4
    effects:
      - { type: chorus, wet: 0.55, params: { rateHz: 0.55, depth: 0.7 } }
      - { type: reverb, wet: 0.14 }
    level: 0.75

  - id: trance-pluck
    name: Trance Pluck
    tags: [pluck, trance, dance]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 16, stereoSpread: 0.8 }
    envelope: { attackSeconds: 0.002, decaySeconds: 1.3, sustainLevel: 0, releaseSeconds: 0.5 }
    filter: { cutoffHz: 380, resonance: 0.15 }
    modulation:
      filterEnvelope: { amountOctaves: 4.6, decaySeconds: 0.45 }
      keyToCutoff: 0.5
      velocityToCutoffOctaves: 1.2
      velocityToLevel: 0.4
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.375, feedback: 0.45, toneHz: 5000 } }
      - { type: reverb, wet: 0.22, params: { decaySeconds: 2.6 } }
    level: 1.79

  - id: island-pluck
    name: Island Pluck
    tags: [pluck, tropical, pop]
    sources:
      - { type: fm, ratio: 2, index: 1.9, indexEnvelope: { decaySeconds: 0.3, sustainLevel: 0.1 } }
      - { type: wave, shape: sine, semitones: 12, level: 0.3, envelope: { decaySeconds: 0.4 } }
      - type: noise
        level: 0.25
        filter: { cutoffHz: 1046, resonance: 0.5, keyToCutoff: 1 }
        envelope: { decaySeconds: 0.09 }
    envelope: { attackSeconds: 0.003, decaySeconds: 1.1, sustainLevel: 0, releaseSeconds: 0.4 }
    modulation: { velocityToLevel: 0.5, pitchEnvelope: { semitones: -0.8, decaySeconds: 0.04 } }
    effects:
      - { type: delay, wet: 0.14, params: { timeSeconds: 0.25, feedback: 0.2 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 2.2, dampingHz: 8000 } }
    level: 1.3

  - id: dub-chord
    name: Dub Chord
    tags: [stab, techno, chord]
    sources:
      - { type: wave, shape: sawtooth, level: 1.3 }
      - { type: wave, shape: sawtooth, semitones: 3, level: 0.6 }
      - { type: wave, shape: sawtooth, semitones: 7, level: 0.6 }
    envelope: { attackSeconds: 0.003, decaySeconds: 0.6, sustainLevel: 0, releaseSeconds: 0.3 }
    filter: { cutoffHz: 620, resonance: 0.4 }
    modulation:
      filterEnvelope: { amountOctaves: 1.8, decaySeconds: 0.25 }
      keyToCutoff: 0.5
      velocityToCutoffOctaves: 1
    effects:
      - { type: delay, wet: 0.45, params: { timeSeconds: 0.375, feedback: 0.65, toneHz: 1800 } }
      - { type: reverb, wet: 0.25, params: { decaySeconds: 3, dampingHz: 3500 } }
    level: 2.69

  - id: pumping-chords
    name: Pumping Chords
    tags: [poly, future-bass, dance]
    sources:
      - { type: wave, shape: sawtooth, unison: { voiceCount: 4, detuneCents: 20, stereoSpread: 1 } }
      - { type: wave, shape: square, semitones: 12, level: 0.35 }
    envelope: { attackSeconds: 0.01, releaseSeconds: 0.2 }
    filter: { cutoffHz: 2600, resonance: 0.1 }
    modulation:
      lfo: { rateHz: 2, shape: rampUp, amplitudeDepth: 0.9, cutoffOctaves: 1.3 }
      velocityToLevel: 0.3
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.8, dampingHz: 9000 } }]
    level: 0.91

  - id: resonant-zap
    name: Resonant Zap
    tags: [poly, funk, analog]
    sources:
      - { type: wave, shape: sawtooth }
      - { type: wave, shape: pulse, pulseWidth: 0.4, cents: 4, level: 0.4 }
    envelope: { attackSeconds: 0.003, decaySeconds: 2.4, sustainLevel: 0.3 }
    filter: { cutoffHz: 520, resonance: 0.78 }
    modulation:
      filterEnvelope: { amountOctaves: 3.6, decaySeconds: 1.2 }
      keyToCutoff: 0.6
      velocityToCutoffOctaves: 1.5
      velocityToLevel: 0.4
    effects: [{ type: chorus, wet: 0.3 }]
    level: 1.56

  - id: wavetable-chime
    name: Wavetable Chime
    tags: [poly, digital, eighties]
    sources:
      - type: harmonics
        amplitudes: [1, 0, 0, 0.6, 0, 0, 0, 0.5, 0, 0, 0.35, 0, 0, 0, 0, 0.3, 0, 0, 0.2]
        envelope: { decaySeconds: 1.6, sustainLevel: 0.1 }
      - type: harmonics
        amplitudes: [1, 0.5, 0, 0.2]
        unison: { voiceCount: 2, detuneCents: 6, stereoSpread: 0.6 }
        level: 0.6
    envelope: { attackSeconds: 0.003, decaySeconds: 5, sustainLevel: 0.25, releaseSeconds: 0.9 }
    effects:
      - { type: chorus, wet: 0.3 }
      - { type: reverb, wet: 0.24, params: { decaySeconds: 2.6 } }
    level: 0.87

  - id: berlin-sequence
    name: Berlin Sequence
    tags: [arpeggio, analog, sequence]
    sources:
      - { type: wave, shape: sawtooth }
      - { type: wave, shape: square, semitones: -12, level: 0.4 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.6, sustainLevel: 0, releaseSeconds: 0.2 }
    filter: { cutoffHz: 750, resonance: 0.6 }
    modulation:
      filterEnvelope: { amountOctaves: 2, decaySeconds: 0.25 }
      keyToCutoff: 0.5
      lfo: { rateHz: 0.12, shape: triangle, cutoffOctaves: 1.2 }
    groove: { arpeggiatorMode: up, rate: 1/16 }
    effects:
      - { type: delay, wet: 0.34, params: { timeSeconds: 0.375, feedback: 0.5, toneHz: 3200 } }
      - { type: reverb, wet: 0.15, params: { decaySeconds: 2.5 } }
    level: 1.74

  - id: raindrop-arp
    name: Raindrop Arp
    tags: [arpeggio, ambient, bell]
    sources:
      - { type: fm, ratio: 4, index: 1.1, semitones: 12, indexEnvelope: { decaySeconds: 0.2 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.7, sustainLevel: 0, releaseSeconds: 0.6 }
    modulation: { lfo: { rateHz: 4, shape: random, panDepth: 0.8 } }
    groove: { arpeggiatorMode: random, rate: 1/8 }
    effects:
      - { type: delay, wet: 0.4, params: { timeSeconds: 0.375, feedback: 0.55, toneHz: 6000 } }
      - { type: reverb, wet: 0.32, params: { decaySeconds: 4 } }
    level: 1.12

  - id: arcade-chords
    name: Arcade Chords
    tags: [arpeggio, chiptune, game]
    sources: [{ type: wave, shape: square, semitones: 12 }]
    envelope: { attackSeconds: 0.002, releaseSeconds: 0.03 }
    modulation: { velocityToLevel: 0.1 }
    groove: { arpeggiatorMode: up, rate: 1/32 }
    level: 0.61

  - id: shuffle-steps
    name: Shuffle Steps
    tags: [arpeggio, swing, house]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.28 }
      - { type: wave, shape: triangle, semitones: 12, level: 0.6 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.4, sustainLevel: 0, releaseSeconds: 0.12 }
    filter: { cutoffHz: 900, resonance: 0.35 }
    modulation:
      filterEnvelope: { amountOctaves: 2, decaySeconds: 0.15 }
      keyToCutoff: 0.7
      velocityToCutoffOctaves: 1
    groove: { arpeggiatorMode: down, rate: 1/16, swing: 0.33 }
    effects: [{ type: chorus, wet: 0.25 }, { type: reverb, wet: 0.12, params: { decaySeconds: 1 } }]
    level: 1.74

  - id: night-drive
    name: Night Drive
    tags: [arpeggio, synthwave, triplets]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 9, stereoSpread: 0.7 }
      - { type: wave, shape: pulse, pulseWidth: 0.15, semitones: 12, level: 0.4 }
    envelope: { attackSeconds: 0.004, decaySeconds: 1, sustainLevel: 0.3, releaseSeconds: 0.35 }
    filter: { cutoffHz: 1900, resonance: 0.25 }
    modulation: { filterEnvelope: { amountOctaves: 1.2, decaySeconds: 0.4 }, keyToCutoff: 0.4 }
    groove: { arpeggiatorMode: down, rate: 1/8T }
    effects:
      - { type: chorus, wet: 0.35 }
      - { type: delay, wet: 0.24, params: { timeSeconds: 0.5, feedback: 0.3 } }
      - { type: reverb, wet: 0.24, params: { decaySeconds: 3 } }
    level: 1.09
