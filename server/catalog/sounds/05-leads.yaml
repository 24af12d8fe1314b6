packId: core
category: synth
sounds:
  - id: saw-lead
    name: Saw Lead
    tags: [lead, analog, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, cents: -1.5 }
      - { type: wave, shape: sawtooth, cents: 6, level: 0.45 }
    envelope: { releaseSeconds: 0.12 }
    filter: { cutoffHz: 3200, resonance: 0.2 }
    modulation:
      keyToCutoff: 0.5
      velocityToCutoffOctaves: 1
      velocityToLevel: 0.4
      lfo: { rateHz: 5.5, delaySeconds: 0.45, pitchCents: 12 }
    voiceMode: mono
    glideSeconds: 0.04
    effects: [{ type: delay, wet: 0.18 }, { type: reverb, wet: 0.1 }]
    level: 0.68

  - id: ribbon-glide
    name: Ribbon Glide
    tags: [lead, ribbon, continuous-pitch]
    sources: [{ type: harmonics, amplitudes: [1, 0.3, 0.22, 0.08, 0.06, 0.02] }]
    envelope: { attackSeconds: 0.04, releaseSeconds: 0.3 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 5.8, delaySeconds: 0.3, pitchCents: 18 } }
    voiceMode: mono
    glideSeconds: 0.14
    effects: [{ type: reverb, wet: 0.28, params: { decaySeconds: 2.6 } }]
    level: 0.6

  - id: theremin
    name: Theremin
    tags: [lead, theremin, continuous-pitch]
    sources: [{ type: harmonics, amplitudes: [1, 0.2, 0.05], semitones: 12 }]
    envelope: { attackSeconds: 0.12, releaseSeconds: 0.35 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 6.4, delaySeconds: 0.1, pitchCents: 38 } }
    voiceMode: mono
    glideSeconds: 0.22
    effects: [{ type: reverb, wet: 0.24 }]
    level: 0.54

  - id: prog-square
    name: Prog Square
    tags: [lead, square, seventies, continuous-pitch]
    sources:
      - { type: wave, shape: square }
      - { type: wave, shape: square, cents: 5, level: 0.4 }
      - { type: wave, shape: square, semitones: -12, level: 0.3 }
    envelope: { attackSeconds: 0.008, releaseSeconds: 0.2 }
    filter: { cutoffHz: 2000, resonance: 0.3 }
    modulation: { keyToCutoff: 0.7, velocityToLevel: 0.3 }
    voiceMode: mono
    glideSeconds: 0.12
    effects:
      - { type: delay, wet: 0.25, params: { timeSeconds: 0.42, feedback: 0.4 } }
      - { type: reverb, wet: 0.18, params: { decaySeconds: 2.5 } }
    level: 0.71

  - id: funk-worm
    name: Funk Worm
    tags: [lead, funk, west-coast, continuous-pitch]
    sources: [{ type: wave, shape: sawtooth, semitones: 12 }]
    envelope: { attackSeconds: 0.015, releaseSeconds: 0.1 }
    filter: { cutoffHz: 2800, resonance: 0.55 }
    modulation:
      keyToCutoff: 1
      velocityToLevel: 0.2
      lfo: { rateHz: 5.2, delaySeconds: 0.35, pitchCents: 22 }
    voiceMode: mono
    glideSeconds: 0.16
    effects: [{ type: reverb, wet: 0.12, params: { decaySeconds: 1.2 } }]
    level: 0.87

  - id: fusion-solo
    name: Fusion Solo
    tags: [lead, analog, fusion, continuous-pitch]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.33 }
      - { type: wave, shape: sawtooth, semitones: 12, level: 0.55 }
    envelope: { attackSeconds: 0.006, decaySeconds: 1.5, sustainLevel: 0.7, releaseSeconds: 0.1 }
    filter: { cutoffHz: 850, resonance: 0.5 }
    modulation:
      filterEnvelope:
        amountOctaves: 2.4
        attackSeconds: 0.04
        decaySeconds: 1.6
        sustainLevel: 0.3
      keyToCutoff: 0.8
      velocityToCutoffOctaves: 1.5
      velocityToLevel: 0.3
    voiceMode: mono
    glideSeconds: 0.05
    effects:
      - { type: distortion, wet: 0.3, params: { drive: 0.3 } }
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.3 } }

  - id: festival-saws
    name: Festival Saws
    tags: [lead, unison, trance]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 5, detuneCents: 24, stereoSpread: 0.9 }
      - { type: wave, shape: sawtooth, semitones: 12, level: 0.5 }
    envelope: { releaseSeconds: 0.35 }
    filter: { type: highpass, cutoffHz: 220 }
    modulation: { velocityToLevel: 0.3 }
    effects:
      - { type: delay, wet: 0.22, params: { timeSeconds: 0.375, feedback: 0.4, toneHz: 7000 } }
      - { type: reverb, wet: 0.24, params: { decaySeconds: 2.8, dampingHz: 9000 } }
    level: 0.56

  - id: tearing-sync
    name: Tearing Sync
    tags: [lead, sync, eighties, continuous-pitch]
    sources:
      - type: fm
        index: 9
        indexEnvelope: { decaySeconds: 2.2, sustainLevel: 0.25 }
        keyToIndex: 0.4
        velocityToIndex: 0.3
      - { type: wave, shape: sawtooth, level: 0.55 }
    envelope: { attackSeconds: 0.004, releaseSeconds: 0.12 }
    modulation: { velocityToLevel: 0.3 }
    voiceMode: mono
    glideSeconds: 0.03
    effects:
      - { type: distortion, wet: 0.35, params: { drive: 0.35, toneHz: 8000 } }
      - { type: delay, wet: 0.18, params: { timeSeconds: 0.25 } }
    level: 0.55

  - id: feedback-solo
    name: Feedback Solo
    tags: [lead, guitar, overdrive, continuous-pitch]
    sources:
      - type: wave
        shape: sawtooth
        filter: { type: lowpass, cutoffHz: 1400, resonance: 0.2, keyToCutoff: 0.5 }
      - type: wave
        shape: sine
        semitones: 19.02
        level: 0.8
        envelope: { attackSeconds: 1.6, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 0.004 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 5.6, delaySeconds: 0.5, pitchCents: 24 } }
    voiceMode: mono
    glideSeconds: 0.03
    effects:
      - { type: distortion, wet: 1, params: { drive: 0.78, toneHz: 3400 } }
      - { type: delay, wet: 0.24, params: { timeSeconds: 0.44, toneHz: 2800 } }
      - { type: reverb, wet: 0.14 }
    level: 0.21

  - id: handheld-hero
    name: Handheld Hero
    tags: [lead, chiptune, game]
    sources: [{ type: wave, shape: pulse, pulseWidth: 0.125 }]
    envelope: { attackSeconds: 0.002, decaySeconds: 0.6, sustainLevel: 0.55, releaseSeconds: 0.04 }
    modulation:
      velocityToLevel: 0.1
      lfo: { rateHz: 7, shape: triangle, delaySeconds: 0.22, pitchCents: 32 }
    voiceMode: mono
    level: 0.79

  - id: power-fifths
    name: Power Fifths
    tags: [lead, fifths, analog, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, level: 1.1 }
      - { type: wave, shape: sawtooth, semitones: 7.02, level: 0.7 }
    envelope: { attackSeconds: 0.01, releaseSeconds: 0.25 }
    filter: { cutoffHz: 1700, resonance: 0.25 }
    modulation:
      filterEnvelope: { amountOctaves: 1.2, decaySeconds: 1, sustainLevel: 0.3 }
      keyToCutoff: 0.6
      velocityToLevel: 0.4
    voiceMode: mono
    glideSeconds: 0.07
    effects: [{ type: chorus, wet: 0.3 }, { type: reverb, wet: 0.18 }]
    level: 0.63

  - id: talking-tube
    name: Talking Tube
    tags: [lead, vocal, funk, breath, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 2400, resonance: 0.6 }, level: 1.2 }
      - { type: wave, shape: sawtooth, filter: { type: lowpass, cutoffHz: 1500 } }
    envelope: { attackSeconds: 0.01, releaseSeconds: 0.08 }
    filter: { cutoffHz: 420, resonance: 0.7 }
    modulation:
      filterEnvelope:
        amountOctaves: 1.9
        attackSeconds: 0.14
        decaySeconds: 1.4
        sustainLevel: 0.55
      velocityToLevel: 0.3
    voiceMode: mono
    glideSeconds: 0.06
    effects:
      - { type: distortion, wet: 0.5, params: { toneHz: 5000 } }
      - { type: reverb, wet: 0.08, params: { decaySeconds: 1 } }

  - id: breath-saw
    name: Breath Saw
    tags: [lead, wind-synth, breath, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth }
      - { type: wave, shape: pulse, pulseWidth: 0.42, level: 0.5, semitones: -12 }
      - { type: noise, color: pink, level: 0.1, filter: { cutoffHz: 2500 } }
    envelope: { attackSeconds: 0.018, releaseSeconds: 0.07 }
    filter: { cutoffHz: 5200, resonance: 0.35 }
    modulation: { keyToCutoff: 0.5, breathToCutoffOctaves: 4.5, velocityToLevel: 0.1 }
    voiceMode: mono
    glideSeconds: 0.02
    effects: [{ type: reverb, wet: 0.15, params: { decaySeconds: 1.6 } }]
    level: 0.76

  - id: soft-triangle
    name: Soft Triangle
    tags: [lead, mellow, breath, continuous-pitch]
    sources:
      - { type: wave, shape: triangle }
      - { type: wave, shape: square, level: 0.1, filter: { type: lowpass, cutoffHz: 1500 } }
    envelope: { attackSeconds: 0.025, releaseSeconds: 0.18 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 4.8, delaySeconds: 0.6, pitchCents: 10 } }
    voiceMode: mono
    glideSeconds: 0.06
    effects: [{ type: delay, wet: 0.3, params: { timeSeconds: 0.5, feedback: 0.45, toneHz: 2400 } }]
    level: 0.61

  - id: rave-vacuum
    name: Rave Vacuum
    tags: [lead, rave, hardcore, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.3
        unison: { voiceCount: 2, detuneCents: 30, stereoSpread: 0.9 }
      - { type: wave, shape: sawtooth, semitones: -12, level: 0.8 }
    envelope: { attackSeconds: 0.02, releaseSeconds: 0.3 }
    modulation: { pitchEnvelope: { semitones: -7, decaySeconds: 0.25 }, velocityToLevel: 0.2 }
    voiceMode: mono
    glideSeconds: 0.2
    effects:
      - { type: chorus, wet: 0.55, params: { rateHz: 2.2, depth: 0.8 } }
      - { type: reverb, wet: 0.16 }
    level: 0.5

  - id: singing-wire
    name: Singing Wire
    tags: [lead, fm, bright, breath, continuous-pitch]
    sources:
      - type: fm
        ratio: 3
        index: 1.9
        indexEnvelope: { attackSeconds: 0.25, decaySeconds: 2, sustainLevel: 0.6 }
        velocityToIndex: 0.3
      - { type: wave, shape: sine, level: 0.4 }
    envelope: { attackSeconds: 0.02, releaseSeconds: 0.2 }
    filter: { cutoffHz: 9000 }
    modulation:
      breathToCutoffOctaves: 3.5
      velocityToLevel: 0.2
      lfo: { rateHz: 5.4, delaySeconds: 0.4, pitchCents: 14 }
    voiceMode: mono
    glideSeconds: 0.05
    effects: [{ type: delay, wet: 0.2, params: { timeSeconds: 0.33 } }, { type: reverb, wet: 0.18 }]
    level: 0.46

  # The reference tone: tests rely on it staying one plain sine.
  - id: sine
    name: Pure Sine
    tags: [reference]
    sources: [{ type: wave, shape: sine }]
