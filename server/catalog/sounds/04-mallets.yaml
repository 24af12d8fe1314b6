# Each sine is one mode of the bar or bell, at its frequency ratio and with its own decay.
packId: core
category: keys
sounds:
  - id: cool-vibes
    name: Cool Vibes
    tags: [mallet, vibraphone, jazz]
    sources:
      - { type: wave, shape: sine }
      - type: wave
        shape: sine
        semitones: 24
        level: 0.4
        velocityToLevel: 0.5
        keyToLevelDb: -3
        envelope: { decaySeconds: 2.2 }
      - type: wave
        shape: sine
        semitones: 39.86
        level: 0.14
        velocityToLevel: 0.7
        keyToLevelDb: -4
        envelope: { decaySeconds: 0.5 }
    envelope: { attackSeconds: 0.002, decaySeconds: 9, sustainLevel: 0, releaseSeconds: 0.6 }
    modulation: { keyToDecay: 0.35, keyToPan: 0.4, lfo: { rateHz: 5, amplitudeDepth: 0.5 } }
    effects: [{ type: reverb, wet: 0.2 }]
    level: 1.13

  - id: octave-marimba
    name: Octave Marimba
    tags: [mallet, marimba, wood]
    sources:
      - { type: wave, shape: sine }
      - type: harmonics
        amplitudes: [1, 0, 0, 0.45]
        semitones: 12
        level: 0.8
        envelope: { decaySeconds: 1.6 }
      - type: wave
        shape: sine
        semitones: 24
        level: 0.55
        velocityToLevel: 0.5
        keyToLevelDb: -4
        envelope: { decaySeconds: 0.35 }
      - type: noise
        color: pink
        level: 0.4
        filter: { type: lowpass, cutoffHz: 2200 }
        envelope: { decaySeconds: 0.03 }
    envelope: { attackSeconds: 0.002, decaySeconds: 2, sustainLevel: 0, releaseSeconds: 1.4 }
    modulation: { keyToDecay: 0.45, keyToPan: 0.45 }
    effects: [{ type: reverb, wet: 0.18, params: { decaySeconds: 1.5 } }]
    level: 0.94

  - id: ragtime-xylophone
    name: Ragtime Xylophone
    tags: [mallet, xylophone, wood]
    sources:
      - { type: wave, shape: sine, semitones: 12 }
      - type: wave
        shape: sine
        semitones: 31.02
        level: 0.6
        velocityToLevel: 0.4
        envelope: { decaySeconds: 0.22 }
      - { type: wave, shape: sine, semitones: 43.86, level: 0.25, envelope: { decaySeconds: 0.08 } }
      - { type: noise, level: 0.35, filter: { cutoffHz: 2500 }, envelope: { decaySeconds: 0.025 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.8, sustainLevel: 0, releaseSeconds: 0.7 }
    modulation: { keyToDecay: 0.3, keyToPan: 0.4 }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.2 } }]
    level: 1.46

  - id: glockenspiel
    name: Glockenspiel
    tags: [mallet, bell, metal]
    sources:
      - { type: wave, shape: sine, semitones: 24 }
      - type: wave
        shape: sine
        semitones: 41.58
        level: 0.35
        velocityToLevel: 0.4
        envelope: { decaySeconds: 1 }
      - type: wave
        shape: sine
        semitones: 53.2
        level: 0.2
        velocityToLevel: 0.6
        envelope: { decaySeconds: 0.3 }
    envelope: { attackSeconds: 0.002, decaySeconds: 4.5, sustainLevel: 0, releaseSeconds: 3 }
    modulation: { keyToDecay: 0.2, keyToPan: 0.3 }
    effects: [{ type: reverb, wet: 0.2, params: { dampingHz: 10000 } }]
    level: 0.93

  - id: celesta
    name: Celesta
    tags: [mallet, bell, orchestral]
    sources:
      - { type: harmonics, amplitudes: [1, 0.05, 0.015, 0.05], semitones: 12 }
      - { type: wave, shape: sine, semitones: 29.51, level: 0.12, envelope: { decaySeconds: 0.3 } }
      - type: noise
        color: brown
        level: 0.35
        filter: { type: lowpass, cutoffHz: 600 }
        envelope: { decaySeconds: 0.05 }
    envelope: { attackSeconds: 0.003, decaySeconds: 3.6, sustainLevel: 0, releaseSeconds: 0.5 }
    modulation: { keyToDecay: 0.3, keyToPan: 0.35 }
    effects: [{ type: reverb, wet: 0.26, params: { decaySeconds: 2.3 } }]
    level: 1.01

  - id: music-box
    name: Music Box
    tags: [bell, music-box, toy]
    sources:
      - { type: harmonics, amplitudes: [1, 0.08, 0.03], semitones: 12 }
      - { type: wave, shape: sine, semitones: 43.78, level: 0.35, envelope: { decaySeconds: 0.9 } }
      - type: noise
        level: 0.2
        filter: { type: highpass, cutoffHz: 5000 }
        envelope: { decaySeconds: 0.025 }
    envelope: { attackSeconds: 0.002, decaySeconds: 3, sustainLevel: 0, releaseSeconds: 2.5 }
    modulation: { velocityToLevel: 0.3, keyToPan: 0.6 }
    effects:
      - { type: delay, wet: 0.12, params: { timeSeconds: 0.09, feedback: 0.3, toneHz: 8000 } }
      - { type: reverb, wet: 0.2, params: { decaySeconds: 1.2, dampingHz: 12000 } }
    level: 0.85

  - id: thumb-piano
    name: Thumb Piano
    tags: [mallet, kalimba, plucked]
    sources:
      - { type: wave, shape: sine }
      - type: wave
        shape: sine
        semitones: 30.13
        level: 0.3
        velocityToLevel: 0.5
        envelope: { decaySeconds: 0.25 }
      - type: wave
        shape: pulse
        pulseWidth: 0.06
        level: 0.14
        filter: { cutoffHz: 3200, resonance: 0.4 }
        envelope: { decaySeconds: 0.7 }
      - type: noise
        color: brown
        level: 0.6
        filter: { cutoffHz: 240, resonance: 0.4 }
        envelope: { decaySeconds: 0.08 }
    envelope: { attackSeconds: 0.002, decaySeconds: 2.6, sustainLevel: 0, releaseSeconds: 1.8 }
    modulation: { keyToDecay: 0.3, keyToPan: -0.5 }
    effects: [{ type: reverb, wet: 0.14, params: { decaySeconds: 0.9 } }]
    level: 1.19

  - id: calypso-pan
    name: Calypso Pan
    tags: [mallet, steel-drum, caribbean]
    sources:
      - { type: wave, shape: sine }
      - type: wave
        shape: sine
        semitones: 12
        level: 0.85
        envelope: { attackSeconds: 0.03, decaySeconds: 1.6 }
      - type: fm
        index: 1.6
        semitones: 19.02
        level: 0.35
        indexEnvelope: { attackSeconds: 0.02, decaySeconds: 0.5 }
        envelope: { attackSeconds: 0.015, decaySeconds: 0.8 }
    envelope: { attackSeconds: 0.003, decaySeconds: 2.2, sustainLevel: 0, releaseSeconds: 1.3 }
    modulation: { keyToDecay: 0.3, pitchEnvelope: { semitones: 0.3, decaySeconds: 0.08 } }
    effects:
      - { type: chorus, wet: 0.2, params: { rateHz: 1.4, depth: 0.3 } }
      - { type: reverb, wet: 0.16, params: { decaySeconds: 1.3 } }
    level: 0.94

  - id: log-drum
    name: Log Drum
    tags: [mallet, wood, amapiano]
    sources:
      - { type: fm, ratio: 1.5, index: 1.6, indexEnvelope: { decaySeconds: 0.09 } }
      - { type: harmonics, amplitudes: [1, 0, 0.2], level: 0.6, envelope: { decaySeconds: 0.25 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.75, sustainLevel: 0, releaseSeconds: 0.6 }
    modulation: { keyToDecay: 0.2, pitchEnvelope: { semitones: 2, decaySeconds: 0.05 } }
    effects:
      - { type: distortion, wet: 0.3, params: { drive: 0.3, toneHz: 2200 } }
      - { type: reverb, wet: 0.1, params: { decaySeconds: 0.7 } }
    level: 1.34

  - id: balafon
    name: Balafon
    tags: [mallet, wood, buzz, african]
    sources:
      - { type: wave, shape: sine }
      - type: wave
        shape: square
        level: 0.6
        filter: { cutoffHz: 1900, resonance: 0.45 }
        envelope: { decaySeconds: 0.6 }
        velocityToLevel: 0.3
      - { type: wave, shape: sine, semitones: 26.42, level: 0.35, envelope: { decaySeconds: 0.15 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 1.1, sustainLevel: 0, releaseSeconds: 0.9 }
    modulation: { keyToDecay: 0.3, keyToPan: 0.5 }
    effects: [{ type: reverb, wet: 0.08, params: { decaySeconds: 0.6 } }]
    level: 1.41

  - id: wine-glasses
    name: Wine Glasses
    tags: [glass, bowed, continuous-pitch]
    sources:
      - type: harmonics
        amplitudes: [1, 0.06, 0.1]
        semitones: 12
        unison: { voiceCount: 2, detuneCents: 3, stereoSpread: 0.5 }
      - type: noise
        color: pink
        level: 0.08
        filter: { cutoffHz: 523, resonance: 0.95, keyToCutoff: 1 }
    envelope: { attackSeconds: 0.22, releaseSeconds: 2.2 }
    modulation: { velocityToLevel: 0.4 }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 3.5, dampingHz: 9000 } }]
    level: 0.59

  - id: tubular-bells
    name: Tubular Bells
    tags: [bell, chimes, orchestral, unpitched]
    sources:
      - { type: wave, shape: sine, semitones: 12, envelope: { decaySeconds: 6 } }
      - { type: wave, shape: sine, semitones: 18.9, level: 0.8, envelope: { decaySeconds: 5 } }
      - { type: wave, shape: sine, semitones: 24.68, level: 0.7, envelope: { decaySeconds: 3 } }
      - { type: wave, shape: sine, semitones: 3.44, level: 0.35 }
      - { type: wave, shape: sine, semitones: 29.29, level: 0.4, envelope: { decaySeconds: 1.6 } }
      - { type: wave, shape: sine, semitones: 33.19, level: 0.25, envelope: { decaySeconds: 0.8 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 12, sustainLevel: 0, releaseSeconds: 4 }
    effects: [{ type: reverb, wet: 0.25, params: { decaySeconds: 3 } }]
    level: 0.65

  - id: carillon
    name: Carillon
    tags: [bell, church, unpitched]
    sources:
      - { type: wave, shape: sine, semitones: -12, level: 0.5 }
      - type: wave
        shape: sine
        unison: { voiceCount: 2, detuneCents: 4 }
        level: 0.7
        envelope: { decaySeconds: 7 }
      - { type: wave, shape: sine, semitones: 3.01, level: 0.7, envelope: { decaySeconds: 5 } }
      - { type: harmonics, amplitudes: [0, 1, 0.55, 0.35], envelope: { decaySeconds: 3 } }
      - type: fm
        ratio: 1.41
        index: 3
        semitones: 12
        level: 0.4
        envelope: { decaySeconds: 0.7 }
    envelope: { attackSeconds: 0.002, decaySeconds: 14, sustainLevel: 0, releaseSeconds: 6 }
    effects:
      - { type: delay, wet: 0.15, params: { timeSeconds: 0.21, feedback: 0.2, toneHz: 2500 } }
      - { type: reverb, wet: 0.28, params: { decaySeconds: 3.5 } }
    level: 0.71

  - id: gamelan
    name: Gamelan
    tags: [bell, gamelan, metal, unpitched]
    sources:
      - { type: wave, shape: sine, unison: { voiceCount: 2, detuneCents: 22, stereoSpread: 0.5 } }
      - { type: wave, shape: sine, semitones: 17.26, level: 0.45, envelope: { decaySeconds: 1.4 } }
      - type: wave
        shape: sine
        semitones: 28.37
        level: 0.3
        velocityToLevel: 0.5
        envelope: { decaySeconds: 0.5 }
    envelope: { attackSeconds: 0.002, decaySeconds: 5, sustainLevel: 0, releaseSeconds: 1.5 }
    modulation: { keyToDecay: 0.3 }
    effects: [{ type: reverb, wet: 0.18, params: { decaySeconds: 1.8 } }]
    level: 0.91

  - id: crystal-bells
    name: Crystal Bells
    tags: [bell, fm, eighties]
    sources:
      - { type: fm, ratio: 3.5, index: 2.4, indexEnvelope: { decaySeconds: 3 }, keyToIndex: 0.4 }
      - type: harmonics
        amplitudes: [1, 0, 0, 0, 0, 0.4, 0, 0.4, 0, 0, 0, 0, 0.08, 0, 0.08]
        semitones: 12
        level: 0.45
        envelope: { decaySeconds: 2 }
      - { type: wave, shape: sine, level: 0.7 }
    envelope: { attackSeconds: 0.002, decaySeconds: 6, sustainLevel: 0, releaseSeconds: 2.5 }
    effects:
      - { type: delay, wet: 0.25, params: { timeSeconds: 0.25, feedback: 0.4, toneHz: 7000 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 3.5, dampingHz: 10000 } }
    level: 0.68
