packId: core
category: pads
sounds:
  - id: warm-pad
    name: Warm Pad
    tags: [warm, analog]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 9, stereoSpread: 0.6 }
      - { type: wave, shape: triangle, level: 0.6 }
    envelope: { attackSeconds: 0.5, releaseSeconds: 1.8 }
    filter: { cutoffHz: 1100 }
    modulation: { keyToCutoff: 0.4, velocityToLevel: 0.4 }
    effects:
      - { type: chorus, wet: 0.3, params: { rateHz: 0.4 } }
      - { type: reverb, wet: 0.28, params: { decaySeconds: 3.2 } }
    level: 0.61

  - id: sunday-morning
    name: Sunday Morning
    tags: [worship, ambient, soft]
    sources:
      - type: harmonics
        amplitudes: [1, 0.5, 0.12, 0.2, 0.03, 0.05]
        unison: { voiceCount: 3, detuneCents: 7, stereoSpread: 0.9 }
      - { type: wave, shape: sine, semitones: -12, level: 0.4 }
      - type: harmonics
        amplitudes: [1, 0, 0.3, 0.4]
        semitones: 24
        level: 0.1
        unison: { voiceCount: 2, detuneCents: 9, stereoSpread: 1 }
        envelope: { attackSeconds: 2, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 1.2, releaseSeconds: 4 }
    modulation: { velocityToLevel: 0.2 }
    effects: [{ type: reverb, wet: 0.5, params: { decaySeconds: 7, dampingHz: 5000 } }]
    level: 0.56

  - id: shimmer
    name: Shimmer
    tags: [ambient, bright, octave]
    sources:
      - type: wave
        shape: triangle
        unison: { voiceCount: 2, detuneCents: 6, stereoSpread: 0.6 }
      - type: harmonics
        amplitudes: [1, 0.6, 0, 0.4]
        semitones: 12
        unison: { voiceCount: 2, detuneCents: 9, stereoSpread: 1 }
        level: 0.6
        envelope: { attackSeconds: 1, decaySeconds: 1, sustainLevel: 1 }
      - type: harmonics
        amplitudes: [1, 0.7, 0, 0.5, 0, 0, 0, 0.3]
        semitones: 24
        unison: { voiceCount: 2, stereoSpread: 1 }
        level: 0.45
        envelope: { attackSeconds: 2, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 0.4, releaseSeconds: 4 }
    modulation: { velocityToLevel: 0.3 }
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.5, feedback: 0.55, toneHz: 9000 } }
      - { type: reverb, wet: 0.55, params: { decaySeconds: 9, dampingHz: 13000 } }
    level: 0.59

  # Three band-passes at the formants of the vowel.
  - id: choir-aah
    name: Choir Aah
    tags: [choir, vocal, breath]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 11, stereoSpread: 0.7 }
        filter: { cutoffHz: 720, resonance: 0.6 }
        level: 1.6
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 8, stereoSpread: 0.7 }
        filter: { cutoffHz: 1150, resonance: 0.65 }
        level: 1.2
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 2850, resonance: 0.75 }, level: 0.9 }
      - { type: wave, shape: triangle, level: 0.15 }
    envelope: { attackSeconds: 0.35, releaseSeconds: 0.9 }
    modulation:
      velocityToLevel: 0.4
      breathToCutoffOctaves: 1.5
      lfo: { rateHz: 5.2, delaySeconds: 0.3, pitchCents: 11 }
    effects: [{ type: reverb, wet: 0.4, params: { decaySeconds: 3.6 } }]
    level: 1.17

  - id: choir-ooh
    name: Choir Ooh
    tags: [choir, vocal, soft, breath]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 9, stereoSpread: 0.8 }
        filter: { type: lowpass, cutoffHz: 380, resonance: 0.5 }
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 820, resonance: 0.7 }, level: 0.35 }
      - { type: noise, color: pink, level: 0.04, filter: { cutoffHz: 2600, resonance: 0.5 } }
    envelope: { attackSeconds: 0.28, releaseSeconds: 0.8 }
    modulation:
      velocityToLevel: 0.4
      breathToCutoffOctaves: 1
      lfo: { rateHz: 4.8, delaySeconds: 0.4, pitchCents: 9 }
    effects: [{ type: reverb, wet: 0.36, params: { decaySeconds: 3 } }]
    level: 0.49

  - id: airy-voices
    name: Airy Voices
    tags: [vocal, airy, eighties, breath]
    sources:
      - type: harmonics
        amplitudes: [1, 0.4, 0.08, 0.1]
        unison: { voiceCount: 2, detuneCents: 8, stereoSpread: 0.7 }
      - { type: noise, level: 1.3, filter: { cutoffHz: 1046, resonance: 0.75, keyToCutoff: 1 } }
      - { type: noise, level: 0.2, filter: { cutoffHz: 5500, resonance: 0.25 } }
    envelope: { attackSeconds: 0.15, releaseSeconds: 1.2 }
    modulation: { velocityToLevel: 0.4 }
    effects:
      - { type: chorus, wet: 0.35 }
      - { type: reverb, wet: 0.35, params: { decaySeconds: 3, dampingHz: 10000 } }
    level: 0.62

  - id: slow-sweep
    name: Slow Sweep
    tags: [sweep, analog, resonant]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 13, stereoSpread: 0.8 }
    envelope: { attackSeconds: 0.3, releaseSeconds: 2.5 }
    filter: { cutoffHz: 260, resonance: 0.62 }
    modulation:
      filterEnvelope:
        amountOctaves: 4.2
        attackSeconds: 2.2
        decaySeconds: 9
        sustainLevel: 0.15
      keyToCutoff: 0.4
      velocityToLevel: 0.3
    effects:
      - { type: delay, wet: 0.22, params: { timeSeconds: 0.45, feedback: 0.4 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 4 } }
    level: 0.86

  - id: falling-curtain
    name: Falling Curtain
    tags: [sweep, analog, resonant]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 10, stereoSpread: 0.8 }
      - { type: wave, shape: square, semitones: -12, level: 0.5 }
    envelope: { attackSeconds: 0.03, releaseSeconds: 2 }
    filter: { cutoffHz: 330, resonance: 0.68 }
    modulation:
      filterEnvelope: { amountOctaves: 4.6, decaySeconds: 7 }
      keyToCutoff: 0.4
      velocityToLevel: 0.3
    effects:
      - { type: chorus, wet: 0.35, params: { rateHz: 0.3, depth: 0.7 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 3.5 } }

  - id: glass-house
    name: Glass House
    tags: [glass, digital, bright]
    sources:
      - type: harmonics
        amplitudes: [1, 0, 0, 0.5, 0, 0, 0.35, 0, 0, 0, 0, 0.2, 0, 0, 0.1]
        unison: { voiceCount: 2, detuneCents: 7, stereoSpread: 0.8 }
      - type: fm
        ratio: 5
        index: 0.8
        level: 0.4
        indexEnvelope: { attackSeconds: 1.2, decaySeconds: 4, sustainLevel: 0.3 }
    envelope: { attackSeconds: 0.3, releaseSeconds: 2.4 }
    modulation: { velocityToLevel: 0.4 }
    effects: [{ type: reverb, wet: 0.4, params: { decaySeconds: 4.5, dampingHz: 11000 } }]
    level: 0.6

  - id: hollow-squares
    name: Hollow Squares
    tags: [hollow, analog]
    sources:
      - { type: wave, shape: square, unison: { voiceCount: 3, detuneCents: 10, stereoSpread: 0.8 } }
    envelope: { attackSeconds: 0.6, releaseSeconds: 1.8 }
    filter: { cutoffHz: 1250, resonance: 0.2 }
    modulation:
      keyToCutoff: 0.6
      velocityToLevel: 0.4
      lfo: { rateHz: 0.25, cutoffOctaves: 0.5 }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 3.2 } }]
    level: 0.81

  - id: bell-horizon
    name: Bell Horizon
    tags: [bell, digital, eighties, layered]
    sources:
      - type: fm
        ratio: 3.5
        index: 1.8
        semitones: 12
        level: 0.8
        indexEnvelope: { decaySeconds: 2 }
        envelope: { decaySeconds: 2.6 }
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 10, stereoSpread: 0.8 }
        filter: { type: lowpass, cutoffHz: 1900 }
        level: 0.8
        envelope: { attackSeconds: 0.7, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 0.004, releaseSeconds: 2.2 }
    modulation: { velocityToLevel: 0.5 }
    effects:
      - { type: chorus, wet: 0.3 }
      - { type: reverb, wet: 0.36, params: { decaySeconds: 4, dampingHz: 9000 } }
    level: 0.85

  - id: dark-matter
    name: Dark Matter
    tags: [dark, drone, cinematic]
    sources:
      - type: wave
        shape: sawtooth
        semitones: -12
        unison: { voiceCount: 3, detuneCents: 10, stereoSpread: 0.7 }
      - { type: wave, shape: sine, level: 0.5 }
      - { type: noise, color: brown, level: 0.5 }
    envelope: { attackSeconds: 1, releaseSeconds: 3.5 }
    filter: { cutoffHz: 270, resonance: 0.35 }
    modulation:
      keyToCutoff: 0.5
      velocityToLevel: 0.3
      lfo: { rateHz: 0.15, cutoffOctaves: 0.6 }
    effects: [{ type: reverb, wet: 0.42, params: { decaySeconds: 7, dampingHz: 2000 } }]
    level: 0.8

  - id: open-fifths
    name: Open Fifths
    tags: [fifths, cinematic, analog]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 7, stereoSpread: 0.7 }
        level: 1.1
      - type: wave
        shape: sawtooth
        semitones: 7.02
        unison: { voiceCount: 2, detuneCents: 7, stereoSpread: 0.9 }
        level: 0.7
        envelope: { attackSeconds: 1.1, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 0.4, releaseSeconds: 2.4 }
    filter: { cutoffHz: 1700, resonance: 0.2 }
    modulation:
      filterEnvelope: { amountOctaves: 0.9, attackSeconds: 1.3, decaySeconds: 5, sustainLevel: 0.3 }
      keyToCutoff: 0.4
      velocityToLevel: 0.4
    effects: [{ type: reverb, wet: 0.36, params: { decaySeconds: 4.5 } }]
    level: 0.72

  - id: heartbeat
    name: Heartbeat
    tags: [pulsing, rhythmic, dance]
    sources:
      - { type: wave, shape: sawtooth, unison: { voiceCount: 3, stereoSpread: 0.8 } }
      - { type: wave, shape: sine, semitones: -12, level: 0.5 }
    envelope: { attackSeconds: 0.05, releaseSeconds: 0.8 }
    filter: { cutoffHz: 750, resonance: 0.2 }
    modulation:
      velocityToLevel: 0.3
      lfo: { rateHz: 2, shape: rampDown, amplitudeDepth: 0.8, cutoffOctaves: 1.1 }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 2.5 } }]
    level: 0.99

  - id: trance-gate
    name: Trance Gate
    tags: [gated, rhythmic, trance]
    sources:
      - { type: wave, shape: sawtooth, unison: { voiceCount: 4, detuneCents: 19, stereoSpread: 1 } }
    envelope: { attackSeconds: 0.01, releaseSeconds: 0.5 }
    filter: { cutoffHz: 5200, resonance: 0.15 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 8, shape: square, amplitudeDepth: 1 } }
    effects:
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.375, feedback: 0.3, toneHz: 6000 } }
      - { type: reverb, wet: 0.12 }
    level: 0.94

  - id: random-access
    name: Random Access
    tags: [random, rhythmic, analog]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.3
        unison: { voiceCount: 2, detuneCents: 8, stereoSpread: 0.6 }
      - { type: wave, shape: sawtooth, semitones: -12, level: 0.5 }
    envelope: { attackSeconds: 0.15, releaseSeconds: 1.4 }
    filter: { cutoffHz: 1200, resonance: 0.72 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 8, shape: random, cutoffOctaves: 1.6 } }
    effects:
      - { type: delay, wet: 0.28, params: { timeSeconds: 0.375, feedback: 0.4 } }
      - { type: reverb, wet: 0.22, params: { decaySeconds: 3 } }
    level: 0.83

  - id: faded-photograph
    name: Faded Photograph
    tags: [lo-fi, tape, nostalgic]
    sources:
      - type: harmonics
        amplitudes: [1, 0.7, 0.5, 0.15, 0.12, 0.04]
        unison: { voiceCount: 2, detuneCents: 5 }
      - { type: noise, color: pink, level: 0.07, filter: { type: highpass, cutoffHz: 1500 } }
    envelope: { attackSeconds: 0.2, decaySeconds: 3, sustainLevel: 0.65, releaseSeconds: 1 }
    filter: { type: bandpass, cutoffHz: 650, resonance: 0.05 }
    modulation: { velocityToLevel: 0.4, lfo: { rateHz: 0.6, shape: triangle, pitchCents: 20 } }
    effects:
      - { type: distortion, wet: 0.35, params: { drive: 0.35, toneHz: 2600 } }
      - { type: reverb, wet: 0.28, params: { decaySeconds: 2.6, dampingHz: 2500 } }
    level: 0.89

  - id: polar-ice
    name: Polar Ice
    tags: [cold, thin, bright]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.06
        unison: { voiceCount: 3, detuneCents: 10, stereoSpread: 1 }
      - { type: wave, shape: sine, semitones: 24, level: 0.25 }
    envelope: { attackSeconds: 0.9, releaseSeconds: 3 }
    filter: { type: highpass, cutoffHz: 2100, resonance: 0.4 }
    modulation: { keyToCutoff: 0.4, velocityToLevel: 0.3, lfo: { rateHz: 0.2, cutoffOctaves: 0.6 } }
    effects: [{ type: reverb, wet: 0.5, params: { decaySeconds: 6, dampingHz: 14000 } }]
    level: 1.03

  - id: submerged
    name: Submerged
    tags: [dark, underwater, wobble]
    sources:
      - { type: wave, shape: triangle, unison: { voiceCount: 2, stereoSpread: 0.8 } }
      - { type: wave, shape: square, level: 0.35 }
    envelope: { attackSeconds: 0.4, releaseSeconds: 2 }
    filter: { cutoffHz: 430, resonance: 0.7 }
    modulation:
      keyToCutoff: 0.8
      velocityToLevel: 0.3
      lfo: { rateHz: 2.7, cutoffOctaves: 0.8, pitchCents: 8 }
    effects:
      - { type: delay, wet: 0.35, params: { timeSeconds: 0.29, feedback: 0.55, toneHz: 1100 } }
      - { type: reverb, wet: 0.35, params: { decaySeconds: 4, dampingHz: 1500 } }
    level: 0.62

  - id: jet-stream
    name: Jet Stream
    tags: [phaser, seventies, sweep]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 11, stereoSpread: 0.7 }
      - { type: wave, shape: sawtooth, semitones: 12, level: 0.45 }
    envelope: { attackSeconds: 0.35, releaseSeconds: 1.8 }
    filter: { type: bandpass, cutoffHz: 1500, resonance: 0.4 }
    modulation:
      velocityToLevel: 0.3
      lfo: { rateHz: 0.45, shape: triangle, cutoffOctaves: 1.7, panDepth: 0.4 }
    effects:
      - { type: chorus, wet: 0.5, params: { rateHz: 0.2, depth: 1 } }
      - { type: reverb, wet: 0.26, params: { decaySeconds: 3 } }
    level: 1.75

  - id: sine-garden
    name: Sine Garden
    tags: [soft, pure, ambient]
    sources:
      - { type: wave, shape: sine, unison: { voiceCount: 2, detuneCents: 4, stereoSpread: 1 } }
      - type: wave
        shape: sine
        semitones: 12
        level: 0.4
        envelope: { attackSeconds: 1.5, decaySeconds: 1, sustainLevel: 1 }
      - type: wave
        shape: sine
        semitones: 19.02
        level: 0.2
        envelope: { attackSeconds: 2.5, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 0.7, releaseSeconds: 3.2 }
    modulation: { velocityToLevel: 0.4, lfo: { rateHz: 3.2, amplitudeDepth: 0.3 } }
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.6, feedback: 0.5, toneHz: 2500 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 5 } }
    level: 0.68

  - id: brass-dawn
    name: Brass Dawn
    tags: [brass, swell, cinematic, breath]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 7, stereoSpread: 0.6 }
      - { type: wave, shape: pulse, pulseWidth: 0.4, semitones: -12, level: 0.5 }
    envelope: { attackSeconds: 1.5, releaseSeconds: 1.6 }
    filter: { cutoffHz: 240, resonance: 0.1 }
    modulation:
      filterEnvelope: { amountOctaves: 3.2, attackSeconds: 2, decaySeconds: 6, sustainLevel: 0.7 }
      keyToCutoff: 0.6
      breathToCutoffOctaves: 3
      velocityToLevel: 0.3
    effects: [{ type: reverb, wet: 0.34, params: { decaySeconds: 3.6 } }]
    level: 0.63

  - id: tanpura-drone
    name: Tanpura Drone
    tags: [drone, indian, meditation]
    sources:
      - type: fm
        index: 7
        indexEnvelope: { attackSeconds: 1.3, decaySeconds: 6, sustainLevel: 0.45 }
        keyToIndex: 0.4
        velocityToIndex: 0.1
        level: 0.8
      - type: wave
        shape: sawtooth
        semitones: -12
        level: 0.5
        filter: { type: lowpass, cutoffHz: 900 }
      - type: wave
        shape: pulse
        pulseWidth: 0.1
        semitones: -5
        level: 0.3
        envelope: { attackSeconds: 0.7, decaySeconds: 5, sustainLevel: 0.4 }
    envelope: { attackSeconds: 0.08, releaseSeconds: 4 }
    modulation: { velocityToLevel: 0.2 }
    effects:
      - { type: chorus, wet: 0.4, params: { rateHz: 0.15, depth: 0.9 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 4 } }
    level: 0.51

  - id: bowed-metal
    name: Bowed Metal
    tags: [metallic, cinematic, eerie]
    sources:
      - { type: wave, shape: sine, unison: { voiceCount: 2, detuneCents: 5, stereoSpread: 0.7 } }
      - type: fm
        ratio: 2.76
        index: 1.5
        level: 0.7
        indexEnvelope: { attackSeconds: 1.6, decaySeconds: 5, sustainLevel: 0.5 }
      - { type: noise, level: 0.5, filter: { cutoffHz: 1413, resonance: 0.97, keyToCutoff: 1 } }
    envelope: { attackSeconds: 0.9, releaseSeconds: 3.5 }
    modulation: { velocityToLevel: 0.4 }
    effects: [{ type: reverb, wet: 0.45, params: { decaySeconds: 6, dampingHz: 8000 } }]
    level: 0.64

  - id: wind-harp
    name: Wind Harp
    tags: [airy, noise, ambient]
    sources:
      - type: noise
        color: pink
        level: 1.4
        filter: { cutoffHz: 523, resonance: 1, keyToCutoff: 1 }
        pan: -0.5
      - type: harmonics
        amplitudes: [1, 0.6, 0.5]
        level: 0.3
        unison: { voiceCount: 2, detuneCents: 5, stereoSpread: 0.8 }
      - type: harmonics
        amplitudes: [0, 0, 0, 1, 0.8, 0.7, 0, 0.4]
        level: 0.2
        envelope: { attackSeconds: 1.6, decaySeconds: 4, sustainLevel: 0.3 }
      - type: harmonics
        amplitudes: [0, 0, 0, 0, 0, 0, 0, 0, 1, 0.8, 0, 0.6]
        level: 0.08
        envelope: { attackSeconds: 2.6, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 0.8, releaseSeconds: 2.8 }
    filter: { cutoffHz: 3500 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 0.3, cutoffOctaves: 1, panDepth: 0.5 } }
    effects: [{ type: reverb, wet: 0.42, params: { decaySeconds: 5 } }]
    level: 1.35

  - id: backwards-bloom
    name: Backwards Bloom
    tags: [reverse, swell]
    sources:
      - type: harmonics
        amplitudes: [1, 0.7, 0.4, 0.35, 0.2, 0.12, 0.1, 0.05]
        unison: { voiceCount: 2, detuneCents: 5, stereoSpread: 0.7 }
        envelope: { attackSeconds: 1.3, decaySeconds: 0.5, sustainLevel: 0.12 }
    envelope: { attackSeconds: 1.3, releaseSeconds: 0.5 }
    filter: { cutoffHz: 500 }
    modulation:
      filterEnvelope:
        amountOctaves: 3.2
        attackSeconds: 1.3
        decaySeconds: 0.6
        sustainLevel: 0.2
      keyToCutoff: 0.5
      velocityToLevel: 0.4
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.33, feedback: 0.45 } }
      - { type: reverb, wet: 0.25, params: { decaySeconds: 3 } }
    level: 0.82

  - id: amp-haze
    name: Amp Haze
    tags: [shoegaze, overdrive, guitar]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 14, stereoSpread: 0.8 }
      - { type: wave, shape: triangle, semitones: 12, level: 0.6 }
    envelope: { attackSeconds: 0.5, releaseSeconds: 2.2 }
    filter: { cutoffHz: 1800 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 0.4, pitchCents: 14 } }
    effects:
      - { type: reverb, wet: 0.5, params: { decaySeconds: 3.5 } }
      - { type: distortion, wet: 0.9, params: { drive: 0.62, toneHz: 3200 } }
      - { type: chorus, wet: 0.35, params: { rateHz: 0.3, depth: 0.7 } }
    level: 0.28

  - id: tine-cloud
    name: Tine Cloud
    tags: [electric-piano, layered, ballad]
    sources:
      - type: harmonics
        amplitudes: [1, 0.55, 0.3, 0.12, 0.05, 0, 0.1]
        velocityToLevel: 0.3
        envelope: { decaySeconds: 4.5 }
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 8, stereoSpread: 0.9 }
        level: 0.5
        envelope: { attackSeconds: 1.1, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 0.003, releaseSeconds: 1.6 }
    filter: { cutoffHz: 1000 }
    modulation: { filterEnvelope: { amountOctaves: 1.6, decaySeconds: 1.5 }, velocityToLevel: 0.55 }
    effects:
      - { type: chorus, wet: 0.3, params: { rateHz: 0.5 } }
      - { type: reverb, wet: 0.32, params: { decaySeconds: 3.6 } }
    level: 1.05

  - id: fireflies
    name: Fireflies
    tags: [sparkle, arpeggio, ambient]
    sources:
      - { type: harmonics, amplitudes: [1, 0, 0.2, 0, 0, 0.1], semitones: 24 }
      - { type: wave, shape: triangle, semitones: 12, level: 0.4 }
    envelope: { attackSeconds: 0.03, decaySeconds: 1, sustainLevel: 0.2, releaseSeconds: 2 }
    modulation: { velocityToLevel: 0.4, lfo: { rateHz: 3, shape: random, panDepth: 0.9 } }
    groove: { arpeggiatorMode: random, rate: 1/16T }
    effects:
      - { type: delay, wet: 0.4, params: { timeSeconds: 0.41, feedback: 0.6, toneHz: 8000 } }
      - { type: reverb, wet: 0.55, params: { decaySeconds: 7, dampingHz: 11000 } }
    level: 0.39

  - id: breath-of-reeds
    name: Breath of Reeds
    tags: [reed, organ, breath, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.18
        unison: { voiceCount: 2, detuneCents: 5, stereoSpread: 0.6 }
      - { type: harmonics, amplitudes: [1, 0, 0.5, 0, 0.3], semitones: 12, level: 0.5 }
      - { type: noise, color: pink, level: 0.12, filter: { cutoffHz: 1800 } }
    envelope: { attackSeconds: 0.25, releaseSeconds: 0.6 }
    filter: { cutoffHz: 2300, resonance: 0.25 }
    modulation: { keyToCutoff: 0.5, breathToCutoffOctaves: 4, velocityToLevel: 0.1 }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 2.8 } }]
    level: 0.63

  - id: morphing-vowels
    name: Morphing Vowels
    tags: [vocal, talking, evolving]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.15
        unison: { voiceCount: 3, detuneCents: 9, stereoSpread: 0.7 }
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 2600, resonance: 0.7 }, level: 1.2 }
    envelope: { attackSeconds: 0.3, releaseSeconds: 1.4 }
    filter: { type: bandpass, cutoffHz: 750, resonance: 0.65 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 0.8, cutoffOctaves: 0.9 } }
    effects: [{ type: chorus, wet: 0.3 }, { type: reverb, wet: 0.3, params: { decaySeconds: 3 } }]
    level: 1.56

  - id: slow-glass-slide
    name: Slow Glass Slide
    tags: [ribbon, ambient, continuous-pitch]
    sources:
      - type: harmonics
        amplitudes: [1, 0.1, 0.45, 0.05, 0.2, 0, 0.08]
        unison: { voiceCount: 3, detuneCents: 8, stereoSpread: 0.9 }
      - { type: wave, shape: sine, semitones: -12, level: 0.5 }
    envelope: { attackSeconds: 0.5, releaseSeconds: 2.6 }
    modulation: { velocityToLevel: 0.2 }
    voiceMode: mono
    glideSeconds: 0.6
    effects:
      - { type: delay, wet: 0.42, params: { timeSeconds: 0.7, feedback: 0.6, toneHz: 3000 } }
      - { type: reverb, wet: 0.45, params: { decaySeconds: 6 } }
    level: 0.55
