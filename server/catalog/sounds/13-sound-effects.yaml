packId: core
category: fx
sounds:
  - id: night-wind
    name: Night Wind
    tags: [nature, wind, noise]
    sources:
      - { type: noise, color: pink, pan: -0.4 }
      - type: noise
        color: pink
        filter: { cutoffHz: 1400, resonance: 0.8, keyToCutoff: 1 }
        level: 1.2
        pan: 0.5
    envelope: { attackSeconds: 0.6, releaseSeconds: 2 }
    filter: { type: bandpass, cutoffHz: 700, resonance: 0.5 }
    modulation:
      keyToCutoff: 0.7
      velocityToLevel: 0.3
      lfo: { rateHz: 0.23, cutoffOctaves: 0.7 }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 3 } }]
    level: 2.98

  - id: riser
    name: Riser
    tags: [transition, build, sweep]
    sources:
      - { type: noise }
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 30, stereoSpread: 1 }
        level: 0.5
        semitones: 12
    envelope: { attackSeconds: 3, releaseSeconds: 0.5 }
    filter: { type: bandpass, cutoffHz: 350, resonance: 0.4 }
    modulation:
      filterEnvelope: { amountOctaves: 4.4, attackSeconds: 4, decaySeconds: 10, sustainLevel: 1 }
      pitchEnvelope: { semitones: -24, decaySeconds: 14 }
      keyToCutoff: 0.3
      velocityToLevel: 0.2
    effects:
      - { type: delay, wet: 0.25, params: { timeSeconds: 0.25, feedback: 0.5 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 3 } }
    level: 1.54

  - id: downlifter
    name: Downlifter
    tags: [transition, sweep, noise]
    sources: [{ type: noise, pan: -0.6 }, { type: noise, color: pink, pan: 0.6 }]
    envelope: { attackSeconds: 0.01, decaySeconds: 8, sustainLevel: 0, releaseSeconds: 2 }
    filter: { cutoffHz: 200, resonance: 0.55 }
    modulation:
      filterEnvelope: { amountOctaves: 6, decaySeconds: 7 }
      keyToCutoff: 0.3
      velocityToLevel: 0.3
      lfo: { rateHz: 8, amplitudeDepth: 0.35 }
    effects: [{ type: reverb, wet: 0.3, params: { decaySeconds: 3.5 } }]
    level: 1.31

  - id: cinema-impact
    name: Cinema Impact
    tags: [hit, boom, cinematic]
    sources:
      - { type: wave, shape: sine, semitones: -24, level: 1.3, keyToLevelDb: -2 }
      - { type: noise, color: brown, level: 1.4, envelope: { decaySeconds: 1.6 } }
      - type: noise
        level: 0.7
        filter: { type: lowpass, cutoffHz: 3500 }
        envelope: { decaySeconds: 0.35 }
    envelope: { attackSeconds: 0.002, decaySeconds: 3.5, sustainLevel: 0, releaseSeconds: 3 }
    modulation: { pitchEnvelope: { semitones: 14, decaySeconds: 0.3 }, velocityToLevel: 0.5 }
    effects:
      - { type: distortion, wet: 0.4, params: { toneHz: 4000 } }
      - { type: reverb, wet: 0.4, params: { decaySeconds: 5, dampingHz: 2800 } }

  - id: sub-drop
    name: Sub Drop
    tags: [drop, sub, transition]
    sources: [{ type: harmonics, amplitudes: [1, 0.2, 0.06], semitones: -24 }]
    envelope: { attackSeconds: 0.004, decaySeconds: 6, sustainLevel: 0, releaseSeconds: 1 }
    modulation: { pitchEnvelope: { semitones: 26, decaySeconds: 4 }, velocityToLevel: 0.3 }
    level: 0.83

  - id: orchestra-stab
    name: Orchestra Stab
    tags: [hit, stab, eighties]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 16, stereoSpread: 0.8 }
      - { type: wave, shape: sawtooth, semitones: -12 }
      - { type: wave, shape: sawtooth, semitones: 7, level: 0.7 }
      - type: wave
        shape: sawtooth
        semitones: 15
        unison: { voiceCount: 2, detuneCents: 14, stereoSpread: 0.8 }
        level: 0.6
      - { type: noise, color: pink, level: 1.2, envelope: { decaySeconds: 0.25 } }
    envelope: { attackSeconds: 0.006, decaySeconds: 0.8, sustainLevel: 0, releaseSeconds: 0.5 }
    filter: { cutoffHz: 2400 }
    modulation:
      filterEnvelope: { amountOctaves: 1.5, decaySeconds: 0.4 }
      pitchEnvelope: { semitones: -0.7, decaySeconds: 0.08 }
      velocityToLevel: 0.4
    effects: [{ type: reverb, wet: 0.32, params: { decaySeconds: 1.7 } }]
    level: 0.99

  - id: ocean-surf
    name: Ocean Surf
    tags: [nature, sea, noise]
    sources:
      - { type: noise, color: pink, pan: -0.7, filter: { type: highpass, cutoffHz: 120 } }
      - { type: noise, color: pink, pan: 0.7, filter: { type: highpass, cutoffHz: 70 } }
    envelope: { attackSeconds: 1.3, releaseSeconds: 3.5 }
    filter: { cutoffHz: 1300 }
    modulation:
      keyToCutoff: 0.3
      velocityToLevel: 0.3
      lfo: { rateHz: 0.16, cutoffOctaves: 1.8, amplitudeDepth: 0.6 }
    level: 0.81

  - id: rain-on-canvas
    name: Rain on Canvas
    tags: [nature, rain, noise]
    sources:
      - { type: noise, filter: { type: highpass, cutoffHz: 3500 }, level: 0.6, pan: -0.6 }
      - { type: noise, color: pink, filter: { cutoffHz: 1500, resonance: 0.1 }, pan: 0.6 }
      - { type: noise, color: brown, level: 0.25 }
    envelope: { attackSeconds: 0.4, releaseSeconds: 1.5 }
    filter: { cutoffHz: 7000, resonance: 0.3 }
    modulation:
      keyToCutoff: 0.2
      velocityToLevel: 0.3
      lfo: { rateHz: 37, shape: random, cutoffOctaves: 0.8, amplitudeDepth: 0.5 }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 0.8 } }]
    level: 2.15

  - id: rolling-thunder
    name: Rolling Thunder
    tags: [nature, storm, noise]
    sources:
      - { type: noise, color: brown, level: 2, filter: { type: highpass, cutoffHz: 40 } }
      - { type: noise, level: 0.7, envelope: { decaySeconds: 0.5 } }
    envelope: { attackSeconds: 0.02, decaySeconds: 7, sustainLevel: 0, releaseSeconds: 4 }
    filter: { cutoffHz: 300, resonance: 0.2 }
    modulation:
      filterEnvelope: { amountOctaves: 3.2, decaySeconds: 1.1 }
      keyToCutoff: 0.3
      velocityToLevel: 0.4
      lfo: { rateHz: 9, shape: random, amplitudeDepth: 0.65 }
    effects:
      - { type: delay, wet: 0.35, params: { timeSeconds: 0.43, feedback: 0.5, toneHz: 700 } }
      - { type: reverb, wet: 0.4, params: { decaySeconds: 5, dampingHz: 1500 } }
    level: 1.72

  - id: dawn-chorus
    name: Dawn Chorus
    tags: [nature, birds]
    sources: [{ type: wave, shape: sine, semitones: 36 }]
    envelope: { attackSeconds: 0.01, decaySeconds: 0.35, sustainLevel: 0, releaseSeconds: 0.1 }
    modulation:
      pitchEnvelope: { semitones: 7, decaySeconds: 0.14 }
      lfo: { rateHz: 13, shape: rampDown, pitchCents: 330, panDepth: 0.6 }
    groove: { arpeggiatorMode: random, rate: 1/8T, swing: 0.45 }
    effects:
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.62, feedback: 0.25, toneHz: 9000 } }
      - { type: reverb, wet: 0.25, params: { dampingHz: 10000 } }
    level: 1.02

  - id: summer-crickets
    name: Summer Crickets
    tags: [nature, insects, night]
    sources:
      - { type: fm, ratio: 0.125, index: 0.4, semitones: 48, keyToLevelDb: -2 }
      - { type: noise, level: 0.5, filter: { cutoffHz: 5200, resonance: 0.9 } }
    envelope: { attackSeconds: 0.05, releaseSeconds: 0.3 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 32, shape: square, amplitudeDepth: 1 } }
    groove: { arpeggiatorMode: up, rate: 1/4 }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.2, dampingHz: 12000 } }]
    level: 0.69

  - id: whale-song
    name: Whale Song
    tags: [nature, sea, continuous-pitch]
    sources:
      - type: fm
        index: 1.7
        indexEnvelope: { attackSeconds: 0.7, decaySeconds: 2, sustainLevel: 0.3 }
      - type: wave
        shape: pulse
        pulseWidth: 0.2
        filter: { cutoffHz: 650, resonance: 0.7 }
        level: 0.7
    envelope: { attackSeconds: 0.5, releaseSeconds: 1.3 }
    modulation:
      pitchEnvelope: { semitones: -9, decaySeconds: 2.5 }
      lfo: { rateHz: 0.45, pitchCents: 260 }
    voiceMode: mono
    glideSeconds: 0.7
    effects:
      - { type: delay, wet: 0.4, params: { timeSeconds: 0.62, feedback: 0.5, toneHz: 1500 } }
      - { type: reverb, wet: 0.5, params: { decaySeconds: 7, dampingHz: 2200 } }
    level: 1.18

  - id: cave-drips
    name: Cave Drips
    tags: [nature, water]
    sources: [{ type: wave, shape: sine, semitones: 36 }]
    envelope: { attackSeconds: 0.002, decaySeconds: 0.16, sustainLevel: 0, releaseSeconds: 0.14 }
    modulation:
      pitchEnvelope: { semitones: -14, decaySeconds: 0.12 }
      lfo: { rateHz: 2.3, shape: random, pitchCents: 500, panDepth: 0.8 }
    groove: { arpeggiatorMode: random, rate: 1/4, swing: 0.4 }
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.29, feedback: 0.4 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 3.5, dampingHz: 5000 } }
    level: 2.23

  - id: laser-zap
    name: Laser Zap
    tags: [sci-fi, game]
    sources:
      - { type: wave, shape: sawtooth }
      - { type: wave, shape: square, semitones: 12, level: 0.4 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.55, sustainLevel: 0, releaseSeconds: 0.3 }
    modulation: { pitchEnvelope: { semitones: 40, decaySeconds: 0.4 }, velocityToLevel: 0.4 }
    effects:
      - { type: delay, wet: 0.25, params: { timeSeconds: 0.13, feedback: 0.4, toneHz: 7000 } }
    level: 1.87

  - id: flying-saucer
    name: Flying Saucer
    tags: [sci-fi, retro, continuous-pitch]
    sources:
      - { type: wave, shape: sine, semitones: 12 }
      - { type: fm, ratio: 1.41, index: 0.8, semitones: 19, level: 0.4 }
    envelope: { attackSeconds: 0.3, releaseSeconds: 1 }
    modulation:
      lfo: { rateHz: 8.5, pitchCents: 280, panDepth: 0.5 }
      pitchEnvelope: { semitones: -12, decaySeconds: 2 }
    voiceMode: mono
    glideSeconds: 0.4
    effects: [{ type: chorus, wet: 0.4 }, { type: reverb, wet: 0.3, params: { decaySeconds: 2.5 } }]
    level: 0.58

  - id: mainframe
    name: Mainframe
    tags: [sci-fi, computer, random]
    sources:
      - { type: wave, shape: square, semitones: 12, filter: { type: lowpass, cutoffHz: 4000 } }
    envelope: { attackSeconds: 0.003, releaseSeconds: 0.05 }
    modulation:
      velocityToLevel: 0.3
      lfo: { rateHz: 12, shape: random, pitchCents: 1300, panDepth: 0.6 }
    effects: [{ type: delay, wet: 0.15, params: { timeSeconds: 0.09, feedback: 0.2 } }]
    level: 0.47

  - id: robot-voice
    name: Robot Voice
    tags: [sci-fi, ring-modulation]
    sources:
      - { type: fm, ratio: 0.35, index: 5, keyToIndex: 0 }
      - { type: wave, shape: pulse, pulseWidth: 0.08, level: 0.7 }
    envelope: { attackSeconds: 0.01, releaseSeconds: 0.08 }
    filter: { type: bandpass, cutoffHz: 1100, resonance: 0.65 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 7, shape: random, cutoffOctaves: 1.2 } }
    effects:
      - { type: delay, wet: 0.45, params: { timeSeconds: 0.02, feedback: 0.75, toneHz: 6000 } }
    level: 1.73

  - id: sonar-ping
    name: Sonar Ping
    tags: [submarine, signal]
    sources:
      - { type: wave, shape: sine, semitones: 24 }
      - { type: noise, level: 0.4, filter: { cutoffHz: 1046, resonance: 0.95, keyToCutoff: 1 } }
    envelope: { attackSeconds: 0.004, decaySeconds: 1.3, sustainLevel: 0, releaseSeconds: 1.3 }
    modulation: { pitchEnvelope: { semitones: 0.3, decaySeconds: 0.6 } }
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.85, feedback: 0.4, toneHz: 1800 } }
      - { type: reverb, wet: 0.45, params: { decaySeconds: 5, dampingHz: 3000 } }
    level: 1.72

  - id: dub-siren
    name: Dub Siren
    tags: [siren, reggae, continuous-pitch]
    sources: [{ type: wave, shape: square, semitones: 12 }]
    envelope: { attackSeconds: 0.004, releaseSeconds: 0.06 }
    filter: { cutoffHz: 3200, resonance: 0.2 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 3.2, shape: rampUp, pitchCents: 600 } }
    voiceMode: mono
    glideSeconds: 0.1
    effects:
      - { type: delay, wet: 0.45, params: { timeSeconds: 0.375, feedback: 0.7, toneHz: 2200 } }
    level: 0.67

  - id: air-raid
    name: Air Raid
    tags: [siren, alarm]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.35, semitones: 7 }
      - { type: wave, shape: sawtooth, semitones: 10, level: 0.7 }
    envelope: { attackSeconds: 0.9, releaseSeconds: 3 }
    filter: { cutoffHz: 2000, resonance: 0.2 }
    modulation:
      velocityToLevel: 0.2
      pitchEnvelope: { semitones: -22, decaySeconds: 5 }
      lfo: { rateHz: 0.17, pitchCents: 160 }
    effects:
      - { type: delay, wet: 0.25, params: { timeSeconds: 0.5, feedback: 0.3, toneHz: 1500 } }
      - { type: reverb, wet: 0.35, params: { decaySeconds: 4 } }
    level: 0.65

  - id: air-horn
    name: Air Horn
    tags: [horn, dancehall, party]
    sources:
      - { type: wave, shape: sawtooth, semitones: 7, unison: { voiceCount: 2, detuneCents: 14 } }
      - { type: wave, shape: sawtooth, semitones: 11, level: 0.6 }
    envelope: { attackSeconds: 0.012, releaseSeconds: 0.12 }
    filter: { type: highpass, cutoffHz: 600, resonance: 0.4 }
    modulation: { velocityToLevel: 0.1, pitchEnvelope: { semitones: -3, decaySeconds: 0.14 } }
    effects:
      - { type: distortion, wet: 0.8, params: { drive: 0.55, toneHz: 6500 } }
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.19, feedback: 0.3 } }
      - { type: reverb, wet: 0.14, params: { decaySeconds: 1.5 } }
    level: 0.41

  - id: helicopter
    name: Helicopter
    tags: [vehicle, noise]
    sources:
      - { type: noise, color: brown, level: 1.6, filter: { type: highpass, cutoffHz: 50 } }
      - { type: noise, color: pink, level: 0.7, filter: { type: highpass, cutoffHz: 150 } }
      - { type: wave, shape: sawtooth, semitones: 36, level: 0.012 }
    envelope: { attackSeconds: 0.5, releaseSeconds: 1.5 }
    filter: { cutoffHz: 900, resonance: 0.25 }
    modulation:
      keyToCutoff: 0.4
      velocityToLevel: 0.3
      lfo: { rateHz: 11.5, shape: rampDown, amplitudeDepth: 0.95, cutoffOctaves: 1.4 }
    level: 1.58

  - id: drag-strip
    name: Drag Strip
    tags: [vehicle, engine, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.14
        semitones: -24
        unison: { voiceCount: 2, detuneCents: 35 }
      - { type: fm, ratio: 0.5, index: 5, semitones: -12, level: 0.6 }
      - { type: noise, color: brown, level: 0.5, filter: { type: highpass, cutoffHz: 60 } }
    envelope: { attackSeconds: 0.08, releaseSeconds: 0.7 }
    filter: { cutoffHz: 1100, resonance: 0.35 }
    modulation:
      keyToCutoff: 0.6
      velocityToLevel: 0.2
      pitchEnvelope: { semitones: -13, decaySeconds: 3.5 }
      lfo: { rateHz: 23, shape: random, amplitudeDepth: 0.4 }
    voiceMode: mono
    glideSeconds: 0.7
    effects: [{ type: distortion, wet: 0.8, params: { drive: 0.55, toneHz: 3500 } }]
    level: 0.6

  - id: steam-train
    name: Steam Train
    tags: [vehicle, whistle, breath]
    sources:
      - { type: harmonics, amplitudes: [1, 0.2, 0.3], semitones: 12 }
      - { type: harmonics, amplitudes: [1, 0.15, 0.25], semitones: 15.2, level: 0.8 }
      - { type: harmonics, amplitudes: [1, 0.1, 0.2], semitones: 20.8, level: 0.7 }
      - { type: noise, level: 0.8, filter: { cutoffHz: 2800, resonance: 0.1 } }
    envelope: { attackSeconds: 0.12, releaseSeconds: 0.35 }
    modulation: { velocityToLevel: 0.3, pitchEnvelope: { semitones: -2, decaySeconds: 0.5 } }
    effects:
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.55, feedback: 0.25, toneHz: 2000 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 2.8 } }
    level: 0.38

  - id: shortwave
    name: Shortwave
    tags: [radio, noise, tuning]
    sources:
      - { type: noise, level: 0.9, filter: { cutoffHz: 1800, resonance: 0.3 } }
      - { type: fm, ratio: 1.73, index: 1.2, semitones: 24, level: 0.35 }
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.1 }
    filter: { type: highpass, cutoffHz: 600 }
    modulation:
      velocityToLevel: 0.3
      lfo: { rateHz: 0.9, shape: triangle, pitchCents: 900, amplitudeDepth: 0.6 }
    effects: [{ type: distortion, wet: 0.6, params: { drive: 0.5, toneHz: 3600 } }]
    level: 1.09

  - id: run-out-groove
    name: Run-Out Groove
    tags: [vinyl, noise, lo-fi]
    sources:
      - { type: noise, color: pink, level: 0.9, filter: { type: highpass, cutoffHz: 900 } }
      - { type: noise, color: brown, level: 0.5, filter: { type: lowpass, cutoffHz: 110 } }
    envelope: { attackSeconds: 0.05, releaseSeconds: 0.3 }
    filter: { cutoffHz: 3800, resonance: 0.5 }
    modulation:
      velocityToLevel: 0.2
      lfo: { rateHz: 0.55, shape: rampDown, amplitudeDepth: 0.75, cutoffOctaves: 1 }
    level: 1.66

  - id: tape-stop
    name: Tape Stop
    tags: [transition, turntable]
    sources:
      - { type: wave, shape: sawtooth, semitones: -24, unison: { voiceCount: 2 } }
      - { type: wave, shape: square, semitones: -17, level: 0.6 }
    envelope: { attackSeconds: 0.003, decaySeconds: 2.6, sustainLevel: 0, releaseSeconds: 0.3 }
    filter: { cutoffHz: 150, resonance: 0.2 }
    modulation:
      filterEnvelope: { amountOctaves: 5.5, decaySeconds: 2.4 }
      pitchEnvelope: { semitones: 24, decaySeconds: 2.6 }
      velocityToLevel: 0.3
    level: 1.08

  - id: reverse-cymbal
    name: Reverse Cymbal
    tags: [transition, cymbal, reverse]
    sources:
      - type: noise
        filter: { type: highpass, cutoffHz: 4500 }
        envelope: { attackSeconds: 1.5, decaySeconds: 0.15 }
        pan: -0.4
      - type: fm
        ratio: 1.47
        index: 14
        semitones: 31
        keyToIndex: 0
        velocityToIndex: 0
        level: 0.5
        filter: { type: highpass, cutoffHz: 3000 }
        envelope: { attackSeconds: 1.5, decaySeconds: 0.15 }
        pan: 0.4
    envelope: { attackSeconds: 1.5, releaseSeconds: 0.2 }
    modulation: { velocityToLevel: 0.3 }
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.6, dampingHz: 12000 } }]
    level: 0.68

  - id: extra-life
    name: Extra Life
    tags: [game, chiptune, coin]
    sources:
      - { type: wave, shape: square, semitones: 24, envelope: { decaySeconds: 0.2 } }
      - type: wave
        shape: square
        semitones: 29
        envelope: { attackSeconds: 0.09, decaySeconds: 1 }
    envelope: { attackSeconds: 0.002, decaySeconds: 1.2, sustainLevel: 0, releaseSeconds: 0.6 }
    modulation: { velocityToLevel: 0.2 }
    level: 1.41

  - id: applause
    name: Applause
    tags: [crowd, noise]
    sources:
      - type: noise
        color: pink
        filter: { cutoffHz: 1300, resonance: 0.15 }
        pan: -0.7
        level: 1.4
      - { type: noise, filter: { cutoffHz: 2500, resonance: 0.15 }, pan: 0.7 }
    envelope: { attackSeconds: 0.35, releaseSeconds: 2.4 }
    modulation:
      velocityToLevel: 0.4
      lfo: { rateHz: 29, shape: random, amplitudeDepth: 0.85, panDepth: 0.6 }
    effects:
      - { type: delay, wet: 0.45, params: { timeSeconds: 0.071, feedback: 0.5, toneHz: 6000 } }
      - { type: reverb, wet: 0.35, params: { decaySeconds: 1.6 } }
    level: 1.94

  - id: haunted-hall
    name: Haunted Hall
    tags: [horror, eerie, cluster]
    sources:
      - type: wave
        shape: sine
        semitones: 12
        unison: { voiceCount: 3, detuneCents: 70, stereoSpread: 1 }
      - type: wave
        shape: triangle
        semitones: 18
        unison: { voiceCount: 2, detuneCents: 45, stereoSpread: 0.8 }
        level: 0.6
      - type: noise
        color: pink
        level: 0.8
        filter: { cutoffHz: 900, resonance: 0.85, keyToCutoff: 1 }
    envelope: { attackSeconds: 1, releaseSeconds: 3 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 0.35, pitchCents: 90 } }
    effects: [{ type: reverb, wet: 0.55, params: { decaySeconds: 8, dampingHz: 4000 } }]
    level: 0.58

  - id: fairy-dust
    name: Fairy Dust
    tags: [magic, sparkle, chimes]
    sources:
      - { type: fm, ratio: 2.76, index: 0.9, semitones: 36, indexEnvelope: { decaySeconds: 0.4 } }
      - { type: wave, shape: sine, semitones: 43, level: 0.4 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.9, sustainLevel: 0, releaseSeconds: 0.9 }
    modulation: { lfo: { rateHz: 16, shape: random, pitchCents: 700, panDepth: 0.9 } }
    groove: { arpeggiatorMode: random, rate: 1/32 }
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.17, feedback: 0.5, toneHz: 12000 } }
      - { type: reverb, wet: 0.4, params: { decaySeconds: 3.5, dampingHz: 14000 } }
    level: 0.37

  - id: anvil-strike
    name: Anvil Strike
    tags: [hit, metal, industrial]
    sources:
      - type: fm
        ratio: 1.41
        index: 4
        semitones: 19
        indexEnvelope: { decaySeconds: 0.35, sustainLevel: 0.12 }
        keyToIndex: 0.2
      - { type: wave, shape: sine, semitones: 36.64, level: 0.6, envelope: { decaySeconds: 1 } }
      - { type: noise, level: 0.8, envelope: { decaySeconds: 0.05 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 1.9, sustainLevel: 0, releaseSeconds: 1.5 }
    effects: [{ type: reverb, wet: 0.22, params: { decaySeconds: 1.3, dampingHz: 9000 } }]
    level: 1.15
