packId: patch-cables
category: synth
sounds:
  - id: west-coast-bongo
    name: West Coast Bongo
    tags: [pluck, modular, wood]
    sources:
      - type: fm
        ratio: 2.01
        index: 3.5
        indexEnvelope: { decaySeconds: 0.18 }
        velocityToIndex: 0.8
      - { type: wave, shape: triangle, level: 0.5 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.55, sustainLevel: 0, releaseSeconds: 0.4 }
    filter: { cutoffHz: 300, resonance: 0.1 }
    modulation:
      filterEnvelope: { amountOctaves: 4.5, decaySeconds: 0.16 }
      keyToCutoff: 0.7
      velocityToCutoffOctaves: 2
      pitchEnvelope: { semitones: 3, decaySeconds: 0.03 }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.2, dampingHz: 5000 } }]
    level: 1.56

  - id: wavefolder
    name: Wavefolder
    tags: [lead, modular, breath, continuous-pitch]
    sources:
      - type: fm
        ratio: 2
        index: 5.5
        indexEnvelope: { attackSeconds: 0.7, decaySeconds: 3, sustainLevel: 0.6 }
        keyToIndex: 0.4
        velocityToIndex: 0.4
    envelope: { attackSeconds: 0.02, releaseSeconds: 0.25 }
    filter: { cutoffHz: 7000 }
    modulation: { breathToCutoffOctaves: 4.5, velocityToLevel: 0.2 }
    voiceMode: mono
    glideSeconds: 0.06
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.8 } }]
    level: 0.5

  - id: screaming-filter
    name: Screaming Filter
    tags: [lead, resonant, overdrive, breath, continuous-pitch]
    sources:
      - { type: wave, shape: square }
      - { type: wave, shape: sawtooth, semitones: -12, level: 0.5 }
    envelope: { attackSeconds: 0.008 }
    filter: { cutoffHz: 1570, resonance: 0.95 }
    modulation: { keyToCutoff: 1, breathToCutoffOctaves: 2.5, velocityToLevel: 0.2 }
    voiceMode: mono
    glideSeconds: 0.09
    effects:
      - { type: distortion, wet: 0.9, params: { drive: 0.6, toneHz: 7000 } }
      - { type: delay, wet: 0.22, params: { timeSeconds: 0.28, feedback: 0.4 } }
    level: 0.73

  - id: ring-cycle
    name: Ring Cycle
    tags: [lead, ring-modulation, metallic, continuous-pitch]
    sources:
      - { type: wave, shape: sine }
      - { type: fm, ratio: 2.5, index: 2.6, level: 0.8, keyToIndex: 0.2 }
    envelope: { attackSeconds: 0.01, releaseSeconds: 0.3 }
    modulation: { velocityToLevel: 0.3, lfo: { rateHz: 19, amplitudeDepth: 0.6 } }
    voiceMode: mono
    glideSeconds: 0.1
    effects: [{ type: delay, wet: 0.25, params: { timeSeconds: 0.22, feedback: 0.45 } }]
    level: 0.58

  - id: undertones
    name: Undertones
    tags: [lead, subharmonic, vintage, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 1100, resonance: 0.5 }, level: 1.8 }
      - type: wave
        shape: sawtooth
        semitones: -12
        filter: { cutoffHz: 500, resonance: 0.45 }
        level: 1.2
      - type: wave
        shape: sawtooth
        semitones: -19.02
        filter: { type: lowpass, cutoffHz: 400 }
        level: 0.3
    envelope: { attackSeconds: 0.05, releaseSeconds: 0.3 }
    modulation: { velocityToLevel: 0.3 }
    voiceMode: mono
    glideSeconds: 0.15
    effects: [{ type: reverb, wet: 0.26, params: { decaySeconds: 2.4 } }]
    level: 0.91

  - id: neuro-snarl
    name: Neuro Snarl
    tags: [bass, drum-and-bass, fm]
    sources:
      - type: fm
        ratio: 2
        index: 9
        indexEnvelope: { attackSeconds: 0.22, decaySeconds: 1.2, sustainLevel: 0.4 }
        keyToIndex: 0.3
        velocityToIndex: 0.2
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 18 }
        filter: { type: highpass, cutoffHz: 250 }
        level: 0.7
      - { type: wave, shape: sine, level: 0.8 }
    envelope: { releaseSeconds: 0.08 }
    filter: { cutoffHz: 1700, resonance: 0.6 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 3, shape: triangle, cutoffOctaves: 1.4 } }
    voiceMode: mono
    glideSeconds: 0.06
    effects:
      - { type: distortion, wet: 0.7, params: { drive: 0.55 } }
      - { type: chorus, wet: 0.25, params: { rateHz: 0.4 } }
    level: 0.4

  - id: bouncing-donk
    name: Bouncing Donk
    tags: [bass, fm, dance]
    sources:
      - { type: fm, ratio: 2, index: 5, indexEnvelope: { decaySeconds: 0.16 }, keyToIndex: 0.1 }
      - { type: wave, shape: sine, level: 0.4 }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.5, sustainLevel: 0, releaseSeconds: 0.1 }
    modulation: { pitchEnvelope: { semitones: 5, decaySeconds: 0.03 }, velocityToLevel: 0.3 }
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 0.6 } }]
    level: 1.33

  - id: ratchet
    name: Ratchet
    tags: [arpeggio, techno, modular]
    sources:
      - { type: wave, shape: pulse, pulseWidth: 0.1 }
      - { type: noise, level: 0.3, envelope: { decaySeconds: 0.03 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.16, sustainLevel: 0, releaseSeconds: 0.05 }
    filter: { type: bandpass, cutoffHz: 1500, resonance: 0.55 }
    modulation:
      filterEnvelope: { amountOctaves: 1.5, decaySeconds: 0.08 }
      keyToCutoff: 0.5
      lfo: { rateHz: 2, shape: random, cutoffOctaves: 1.5 }
    groove: { arpeggiatorMode: up, rate: 1/32 }
    effects:
      - { type: distortion, wet: 0.5, params: { drive: 0.45 } }
      - { type: delay, wet: 0.25, params: { timeSeconds: 0.1875, feedback: 0.4 } }
    level: 2.47

  - id: turing-melody
    name: Turing Melody
    tags: [arpeggio, generative, modular]
    sources:
      - { type: wave, shape: triangle }
      - { type: fm, ratio: 3, index: 2.4, level: 0.6, indexEnvelope: { decaySeconds: 0.3 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 1.1, sustainLevel: 0, releaseSeconds: 0.8 }
    filter: { cutoffHz: 1500, resonance: 0.45 }
    modulation:
      keyToCutoff: 0.5
      lfo: { rateHz: 4, shape: random, cutoffOctaves: 1.8, panDepth: 0.5 }
    groove: { arpeggiatorMode: random, rate: 1/8, swing: 0.15 }
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.75, feedback: 0.45 } }
      - { type: reverb, wet: 0.25, params: { decaySeconds: 3.5 } }
    level: 1.18

  - id: phase-distortion-keys
    name: Phase Distortion Keys
    category: keys
    tags: [digital, eighties, resonant]
    sources:
      - type: harmonics
        amplitudes: [0.8, 0, 0, 0, 0.3, 0.7, 1, 0.7, 0.3]
        envelope: { decaySeconds: 0.5 }
      - type: harmonics
        amplitudes: [0.8, 0.3, 0.8, 1, 0.5]
        envelope: { attackSeconds: 0.06, decaySeconds: 1.4 }
      - { type: wave, shape: triangle, level: 0.7 }
    envelope: { attackSeconds: 0.003, decaySeconds: 5, sustainLevel: 0, releaseSeconds: 0.3 }
    modulation: { keyToDecay: 0.3 }
    effects: [{ type: chorus, wet: 0.4 }, { type: reverb, wet: 0.16 }]
    level: 0.57

  - id: spring-tank-organ
    name: Spring Tank Organ
    category: keys
    tags: [organ, lo-fi, dub]
    sources:
      - { type: harmonics, amplitudes: [1, 0, 0.7, 0, 0, 0, 0, 0.5] }
      - type: wave
        shape: square
        semitones: -12
        level: 0.3
        filter: { type: lowpass, cutoffHz: 900 }
    envelope: { attackSeconds: 0.004, releaseSeconds: 0.05 }
    modulation: { velocityToLevel: 0, lfo: { rateHz: 9, shape: square, amplitudeDepth: 0.7 } }
    effects:
      - { type: delay, wet: 0.35, params: { timeSeconds: 0.045, feedback: 0.65, toneHz: 3000 } }
      - { type: reverb, wet: 0.25, params: { decaySeconds: 1.8, dampingHz: 3500 } }
    level: 0.62

  - id: ceramic-tiles
    name: Ceramic Tiles
    category: keys
    tags: [mallet, digital, glass]
    sources:
      - { type: wave, shape: sine }
      - { type: wave, shape: sine, semitones: 14.57, level: 0.5, envelope: { decaySeconds: 0.35 } }
      - { type: wave, shape: sine, semitones: 25.05, level: 0.5, envelope: { decaySeconds: 0.22 } }
      - { type: wave, shape: sine, semitones: 32.75, level: 0.4, envelope: { decaySeconds: 0.15 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 0.9, sustainLevel: 0, releaseSeconds: 0.8 }
    modulation: { keyToPan: 0.7 }
    effects:
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.125, feedback: 0.45, toneHz: 8000 } }
      - { type: reverb, wet: 0.15, params: { decaySeconds: 1.2 } }
    level: 1.52

  - id: comb-string
    name: Comb String
    category: strings
    tags: [plucked, modular, metallic]
    sources:
      - type: harmonics
        amplitudes:
          [1, 0, 0.8, 0, 0.7, 0, 0.6, 0, 0.5, 0, 0.45, 0, 0.4, 0, 0.3, 0, 0.25, 0, 0.2, 0, 0.15]
      - { type: noise, level: 0.6, envelope: { decaySeconds: 0.04 } }
    envelope: { attackSeconds: 0.002, decaySeconds: 3.4, sustainLevel: 0, releaseSeconds: 1.4 }
    filter: { cutoffHz: 700 }
    modulation:
      filterEnvelope: { amountOctaves: 4, decaySeconds: 1.1 }
      keyToCutoff: 0.8
      velocityToCutoffOctaves: 1.5
    effects:
      - { type: chorus, wet: 0.4, params: { rateHz: 0.25, depth: 1 } }
      - { type: reverb, wet: 0.18 }
    level: 1.03

  - id: infinite-sustain
    name: Infinite Sustain
    category: strings
    tags: [guitar, bowed, ambient, continuous-pitch]
    sources:
      - type: harmonics
        amplitudes: [1, 0.6, 0.3, 0.2, 0.1]
        envelope: { decaySeconds: 3, sustainLevel: 0.3 }
      - type: harmonics
        amplitudes: [0, 1, 0, 0.4, 0, 0.15]
        envelope: { attackSeconds: 1.3, decaySeconds: 1, sustainLevel: 1 }
    envelope: { attackSeconds: 0.35, releaseSeconds: 0.8 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 5, delaySeconds: 0.9, pitchCents: 13 } }
    voiceMode: mono
    glideSeconds: 0.12
    effects:
      - { type: distortion, wet: 0.6, params: { drive: 0.45, toneHz: 2800 } }
      - { type: delay, wet: 0.4, params: { timeSeconds: 0.66, feedback: 0.6, toneHz: 2500 } }
    level: 0.46

  - id: overtone-singer
    name: Overtone Singer
    category: pads
    tags: [vocal, drone, overtone, breath]
    sources:
      - type: wave
        shape: sawtooth
        filter: { type: lowpass, cutoffHz: 420, resonance: 0.2 }
        level: 0.5
      - { type: wave, shape: pulse, pulseWidth: 0.05, level: 1.3 }
    envelope: { attackSeconds: 0.25, releaseSeconds: 0.9 }
    filter: { cutoffHz: 1700, resonance: 1 }
    modulation:
      breathToCutoffOctaves: 1.5
      velocityToLevel: 0.2
      lfo: { rateHz: 0.5, shape: triangle, cutoffOctaves: 0.6 }
    effects: [{ type: reverb, wet: 0.32, params: { decaySeconds: 3.5 } }]
    level: 0.48

  - id: frozen-grains
    name: Frozen Grains
    category: pads
    tags: [granular, texture, ambient]
    sources:
      - type: harmonics
        amplitudes: [1, 0.3, 0.6, 0.1, 0.3, 0.05, 0.15]
        semitones: 12
        unison: { voiceCount: 3, detuneCents: 14, stereoSpread: 1 }
      - { type: wave, shape: triangle, level: 0.6 }
    envelope: { attackSeconds: 0.5, releaseSeconds: 2.5 }
    modulation:
      velocityToLevel: 0.3
      lfo: { rateHz: 17, shape: random, amplitudeDepth: 0.9, panDepth: 0.9 }
    effects:
      - { type: delay, wet: 0.35, params: { timeSeconds: 0.137, feedback: 0.6, toneHz: 7000 } }
      - { type: reverb, wet: 0.35, params: { decaySeconds: 5 } }
    level: 0.63

  - id: power-station
    name: Power Station
    category: pads
    tags: [drone, dark, industrial]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.08
        semitones: -12
        unison: { voiceCount: 2, detuneCents: 5, stereoSpread: 0.8 }
      - type: fm
        ratio: 7
        index: 2
        level: 0.25
        indexEnvelope: { attackSeconds: 2, decaySeconds: 4, sustainLevel: 0.5 }
      - { type: wave, shape: sine, level: 0.6 }
    envelope: { attackSeconds: 0.7, releaseSeconds: 2 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 30, amplitudeDepth: 0.3 } }
    effects:
      - { type: distortion, wet: 0.6, params: { drive: 0.5, toneHz: 2400 } }
      - { type: reverb, wet: 0.3, params: { decaySeconds: 4, dampingHz: 3000 } }
    level: 0.47

  - id: alien-laboratory
    name: Alien Laboratory
    category: fx
    tags: [sci-fi, generative, modular]
    sources:
      - type: fm
        ratio: 1.618
        index: 3
        indexEnvelope: { attackSeconds: 0.15, decaySeconds: 0.5, sustainLevel: 0.1 }
    envelope: { attackSeconds: 0.12, decaySeconds: 0.6, sustainLevel: 0, releaseSeconds: 0.5 }
    modulation: { lfo: { rateHz: 2, shape: random, pitchCents: 1900, panDepth: 0.8 } }
    groove: { arpeggiatorMode: random, rate: 1/4 }
    effects:
      - { type: delay, wet: 0.4, params: { timeSeconds: 0.31, feedback: 0.6, toneHz: 3000 } }
      - { type: reverb, wet: 0.35, params: { decaySeconds: 4 } }
    level: 1.21

  - id: filter-bubbles
    name: Filter Bubbles
    category: fx
    tags: [water, resonant, modular]
    sources: [{ type: noise, color: pink, level: 2 }]
    envelope: { attackSeconds: 0.01, releaseSeconds: 0.3 }
    filter: { type: bandpass, cutoffHz: 900, resonance: 1 }
    modulation:
      keyToCutoff: 0.7
      velocityToLevel: 0.3
      lfo: { rateHz: 9, shape: rampUp, cutoffOctaves: 1.4 }
    effects:
      - { type: delay, wet: 0.35, params: { timeSeconds: 0.155, feedback: 0.5 } }
      - { type: reverb, wet: 0.2, params: { decaySeconds: 1.6 } }
    level: 3.1

  - id: voltage-kit
    name: Voltage Kit
    category: drums
    tags: [kit, modular, electronic]
    sources:
      - type: drums
        pieces:
          kick:
            frequencyHz: 42
            sweepSemitones: 48
            sweepSeconds: 0.09
            toneDecaySeconds: 0.9
            overtoneRatio: 1.5
            overtoneLevel: 0.25
            drive: 0.3
            noiseLevel: 0
          snare:
            frequencyHz: 330
            sweepSemitones: 36
            sweepSeconds: 0.1
            toneDecaySeconds: 0.22
            overtoneRatio: 1.41
            overtoneLevel: 1
            noiseLevel: 1.2
            noiseDecaySeconds: 0.2
            noiseFilterType: bandpass
            noiseCutoffHz: 1500
            noiseResonance: 0.75
          clap:
            burstCount: 8
            noiseDecaySeconds: 0.15
            noiseFilterType: bandpass
            noiseCutoffHz: 2200
            noiseResonance: 0.8
          tom:
            frequencyHz: 170
            sweepSemitones: -10
            sweepSeconds: 0.5
            toneDecaySeconds: 0.6
            overtoneRatio: 2.41
            overtoneLevel: 0.7
            noiseLevel: 0
          closedHat:
            toneLevel: 0.5
            frequencyHz: 3200
            sweepSemitones: 24
            sweepSeconds: 0.03
            toneDecaySeconds: 0.06
            metalLevel: 0.4
            noiseLevel: 0
          openHat:
            toneLevel: 0.5
            frequencyHz: 2100
            sweepSemitones: 20
            sweepSeconds: 0.5
            toneDecaySeconds: 0.5
            overtoneRatio: 1.41
            overtoneLevel: 0.8
            metalLevel: 0.4
            noiseLevel: 0
          crash:
            noiseAttackSeconds: 0.3
            noiseFilterType: bandpass
            noiseCutoffHz: 4000
            noiseResonance: 0.8
            level: 1.4
    envelope: { attackSeconds: 0.001 }
    effects:
      - { type: chorus, wet: 0.3, params: { rateHz: 3, depth: 0.6 } }
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.25, feedback: 0.4 } }
    level: 0.71
