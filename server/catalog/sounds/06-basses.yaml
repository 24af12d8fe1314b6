packId: core
category: synth
sounds:
  - id: ladder-bass
    name: Ladder Bass
    tags: [bass, analog]
    sources:
      - { type: wave, shape: sawtooth }
      - { type: wave, shape: square, semitones: -12, level: 0.55 }
    envelope: { attackSeconds: 0.003, decaySeconds: 2, sustainLevel: 0.7, releaseSeconds: 0.08 }
    filter: { cutoffHz: 330, resonance: 0.3 }
    modulation:
      filterEnvelope: { amountOctaves: 2.8, decaySeconds: 0.7, sustainLevel: 0.1 }
      keyToCutoff: 0.5
      velocityToCutoffOctaves: 1.2
      velocityToLevel: 0.4
    voiceMode: mono
    glideSeconds: 0.03
    level: 1.02

  - id: sub-bass
    name: Sub Bass
    tags: [bass, sub, continuous-pitch]
    sources: [{ type: harmonics, amplitudes: [1, 0.12, 0.04] }]
    envelope: { attackSeconds: 0.008, releaseSeconds: 0.1 }
    modulation: { velocityToLevel: 0.3 }
    voiceMode: mono
    glideSeconds: 0.04
    level: 0.72

  - id: acid-line
    name: Acid Line
    tags: [bass, acid, techno]
    sources: [{ type: wave, shape: sawtooth }]
    envelope: { attackSeconds: 0.003, decaySeconds: 2, sustainLevel: 0.6, releaseSeconds: 0.04 }
    filter: { cutoffHz: 420, resonance: 0.85 }
    modulation:
      filterEnvelope: { amountOctaves: 3, decaySeconds: 0.6 }
      velocityToCutoffOctaves: 1.8
      keyToCutoff: 0.3
      velocityToLevel: 0.3
    voiceMode: mono
    glideSeconds: 0.07
    effects:
      - { type: distortion, wet: 0.65, params: { drive: 0.45, toneHz: 7000 } }
      - { type: delay, wet: 0.13, params: { timeSeconds: 0.375, feedback: 0.3, toneHz: 2500 } }
    level: 0.93

  - id: fingered-bass
    name: Fingered Bass
    tags: [bass, electric, guitar]
    sources:
      - type: harmonics
        amplitudes:
          [
            1,
            0.85,
            0.55,
            0.3,
            0.22,
            0.1,
            0.08,
            0.1,
            0.09,
            0.08,
            0.05,
            0.02,
            0.04,
            0.05,
            0.05,
            0.04,
            0.023,
            0.009,
            0.018,
            0.022,
            0.022,
            0.017,
            0.011,
            0.005,
          ]
      - type: noise
        color: pink
        level: 0.2
        filter: { cutoffHz: 900 }
        envelope: { decaySeconds: 0.04 }
        velocityToLevel: 0.5
    envelope: { attackSeconds: 0.004, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 0.07 }
    filter: { cutoffHz: 900 }
    modulation:
      filterEnvelope: { amountOctaves: 1.6, decaySeconds: 0.7 }
      velocityToCutoffOctaves: 1.4
      keyToCutoff: 0.3
    effects: [{ type: compressor, wet: 0.8, params: { thresholdDb: -26, ratio: 3 } }]
    level: 1.05

  - id: picked-bass
    name: Picked Bass
    tags: [bass, electric, rock]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.16 }
      - { type: wave, shape: sine, level: 0.7 }
      - type: noise
        level: 0.3
        filter: { cutoffHz: 2600, resonance: 0.3 }
        envelope: { decaySeconds: 0.03 }
    envelope: { attackSeconds: 0.002, decaySeconds: 5, sustainLevel: 0, releaseSeconds: 0.06 }
    filter: { cutoffHz: 1500, resonance: 0.2 }
    modulation:
      filterEnvelope: { amountOctaves: 1.5, decaySeconds: 0.35 }
      velocityToCutoffOctaves: 1.2
      keyToCutoff: 0.3
    effects: [{ type: distortion, wet: 0.35, params: { drive: 0.35, toneHz: 3800 } }]
    level: 1.02

  - id: slap-bass
    name: Slap Bass
    tags: [bass, slap, funk, fm]
    sources:
      - type: fm
        index: 4.5
        indexEnvelope: { decaySeconds: 0.45, sustainLevel: 0.25 }
        velocityToIndex: 0.8
        keyToIndex: 0.2
      - type: fm
        ratio: 7
        index: 2.2
        level: 0.55
        velocityToLevel: 0.6
        envelope: { decaySeconds: 0.22 }
      - type: wave
        shape: sawtooth
        filter: { type: highpass, cutoffHz: 1400, resonance: 0.3 }
        level: 0.9
        velocityToLevel: 0.4
        envelope: { decaySeconds: 2.2 }
    envelope: { attackSeconds: 0.002, decaySeconds: 3.6, sustainLevel: 0, releaseSeconds: 0.05 }
    effects: [{ type: compressor, wet: 1, params: { thresholdDb: -28, ratio: 5 } }]
    level: 1.41

  - id: jazz-upright
    name: Jazz Upright
    tags: [bass, acoustic, jazz]
    sources:
      - type: harmonics
        amplitudes:
          [1, 0.7, 0.35, 0.2, 0.1, 0.06, 0.05, 0.04, 0.04, 0.03, 0.025, 0.021, 0.018, 0.015]
        envelope: { decaySeconds: 1.4, sustainLevel: 0.4 }
      - type: noise
        color: brown
        level: 0.7
        filter: { cutoffHz: 160, resonance: 0.3 }
        envelope: { decaySeconds: 0.12 }
      - type: noise
        color: pink
        level: 0.12
        filter: { cutoffHz: 1300 }
        envelope: { decaySeconds: 0.06 }
        velocityToLevel: 0.6
    envelope: { attackSeconds: 0.007, decaySeconds: 4.2, sustainLevel: 0, releaseSeconds: 0.12 }
    filter: { cutoffHz: 560 }
    modulation:
      filterEnvelope: { amountOctaves: 1.4, decaySeconds: 0.3 }
      keyToCutoff: 0.4
      velocityToLevel: 0.55
      pitchEnvelope: { semitones: 0.35, decaySeconds: 0.12 }
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 0.8 } }]
    level: 1.17

  - id: fretless-mwah
    name: Fretless Mwah
    tags: [bass, fretless, continuous-pitch]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.22 }
      - { type: wave, shape: sine, level: 0.5 }
    envelope: { attackSeconds: 0.012, decaySeconds: 9, sustainLevel: 0.15, releaseSeconds: 0.1 }
    filter: { cutoffHz: 420, resonance: 0.4 }
    modulation:
      filterEnvelope:
        amountOctaves: 1.7
        attackSeconds: 0.16
        decaySeconds: 3
        sustainLevel: 0.3
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1
      lfo: { rateHz: 4.6, delaySeconds: 0.5, pitchCents: 12 }
    voiceMode: mono
    glideSeconds: 0.08
    effects:
      - { type: chorus, wet: 0.25, params: { rateHz: 0.6, depth: 0.4 } }
      - { type: reverb, wet: 0.1, params: { decaySeconds: 1.4 } }
    level: 1.16

  - id: trap-boom
    name: Trap Boom
    tags: [bass, sub, trap, continuous-pitch]
    sources: [{ type: wave, shape: sine, level: 1.4 }]
    envelope: { attackSeconds: 0.002, decaySeconds: 4.5, sustainLevel: 0, releaseSeconds: 0.25 }
    modulation: { pitchEnvelope: { semitones: 12, decaySeconds: 0.07 }, velocityToLevel: 0.3 }
    voiceMode: mono
    glideSeconds: 0.1
    effects: [{ type: distortion, wet: 0.6, params: { drive: 0.48, toneHz: 1800 } }]
    level: 0.5

  - id: jungle-growl
    name: Jungle Growl
    tags: [bass, detuned, drum-and-bass, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, unison: { voiceCount: 2, detuneCents: 24 } }
      - { type: wave, shape: sine, level: 0.6 }
    envelope: { attackSeconds: 0.01 }
    filter: { cutoffHz: 900, resonance: 0.15 }
    modulation: { keyToCutoff: 0.3, velocityToLevel: 0.2 }
    voiceMode: mono
    glideSeconds: 0.12
    effects: [{ type: distortion, wet: 0.35, params: { drive: 0.35, toneHz: 3000 } }]
    level: 0.57

  - id: wobble
    name: Wobble
    tags: [bass, dubstep, lfo]
    sources:
      - { type: wave, shape: square }
      - { type: wave, shape: sawtooth, unison: { voiceCount: 2, detuneCents: 10 }, level: 0.8 }
    envelope: { releaseSeconds: 0.08 }
    filter: { cutoffHz: 520, resonance: 0.55 }
    modulation: { lfo: { rateHz: 4, cutoffOctaves: 2.2 }, velocityToLevel: 0.2 }
    voiceMode: mono
    glideSeconds: 0.05
    effects: [{ type: distortion, wet: 0.6, params: { drive: 0.45 } }]
    level: 0.59

  - id: rubber-square
    name: Rubber Square
    tags: [bass, square, house]
    sources: [{ type: wave, shape: square }]
    envelope: { attackSeconds: 0.003, decaySeconds: 1.8, sustainLevel: 0, releaseSeconds: 0.08 }
    filter: { cutoffHz: 330, resonance: 0.5 }
    modulation:
      filterEnvelope: { amountOctaves: 3, decaySeconds: 0.32 }
      keyToCutoff: 0.4
      velocityToCutoffOctaves: 1
      velocityToLevel: 0.4
    level: 1.93

  - id: solid-state-bass
    name: Solid State Bass
    tags: [bass, fm, eighties]
    sources:
      - type: fm
        ratio: 2
        index: 3.2
        indexEnvelope: { decaySeconds: 0.7, sustainLevel: 0.3 }
        velocityToIndex: 0.5
        keyToIndex: 0.2
      - type: fm
        index: 1.5
        level: 0.8
        indexEnvelope: { decaySeconds: 1.5, sustainLevel: 0.4 }
    envelope: { attackSeconds: 0.002, decaySeconds: 2.5, sustainLevel: 0.3, releaseSeconds: 0.05 }
    modulation: { velocityToLevel: 0.4 }
    voiceMode: mono
    level: 0.61

  - id: pedal-thunder
    name: Pedal Thunder
    tags: [bass, pedals, prog, drone]
    sources:
      - { type: wave, shape: sawtooth, unison: { voiceCount: 2, detuneCents: 6 } }
      - { type: wave, shape: sawtooth, semitones: -12, level: 0.7 }
    envelope: { attackSeconds: 0.02, releaseSeconds: 1.4 }
    filter: { cutoffHz: 190, resonance: 0.4 }
    modulation:
      filterEnvelope: { amountOctaves: 2.4, decaySeconds: 5, sustainLevel: 0.2 }
      keyToCutoff: 0.5
      velocityToLevel: 0.2
    voiceMode: mono
    glideSeconds: 0.05
    effects: [{ type: reverb, wet: 0.12 }]
    level: 0.76

  - id: disco-sequence
    name: Disco Sequence
    tags: [bass, arpeggio, disco]
    sources:
      - { type: wave, shape: sawtooth }
      - { type: wave, shape: pulse, pulseWidth: 0.2, semitones: 12, level: 0.4 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.5, sustainLevel: 0, releaseSeconds: 0.08 }
    filter: { cutoffHz: 520, resonance: 0.35 }
    modulation:
      filterEnvelope: { amountOctaves: 2.6, decaySeconds: 0.22 }
      keyToCutoff: 0.4
      velocityToLevel: 0.4
    groove: { arpeggiatorMode: up, rate: 1/16 }
    effects:
      - { type: delay, wet: 0.18, params: { timeSeconds: 0.125, feedback: 0.15, toneHz: 3000 } }
    level: 1.41

  - id: fuzz-bass
    name: Fuzz Bass
    tags: [bass, fuzz, rock]
    sources:
      - { type: harmonics, amplitudes: [1, 0.7, 0.2], level: 1.4 }
      - { type: wave, shape: square, semitones: 12, level: 0.25 }
    envelope: { attackSeconds: 0.004, decaySeconds: 10, sustainLevel: 0.3, releaseSeconds: 0.06 }
    modulation: { velocityToLevel: 0.2 }
    voiceMode: mono
    glideSeconds: 0.02
    effects: [{ type: distortion, wet: 0.9, params: { drive: 0.85, toneHz: 3000 } }]
    level: 0.29

  - id: dub-foundation
    name: Dub Foundation
    tags: [bass, reggae, dub]
    sources:
      - { type: wave, shape: triangle }
      - { type: wave, shape: sine, semitones: 12, level: 0.3, envelope: { decaySeconds: 0.6 } }
    envelope: { attackSeconds: 0.014, decaySeconds: 2.4, sustainLevel: 0.25, releaseSeconds: 0.09 }
    filter: { cutoffHz: 260, resonance: 0.2 }
    modulation: { keyToCutoff: 0.6, velocityToLevel: 0.4 }
    voiceMode: mono
    effects: [{ type: compressor, wet: 1, params: { thresholdDb: -26 } }]
    level: 1.29
