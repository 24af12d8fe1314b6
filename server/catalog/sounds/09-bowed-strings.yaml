# Fixed layer filters stand for the resonances of the body and the bridge.
packId: core
category: strings
sounds:
  - id: symphony-strings
    name: Symphony Strings
    tags: [ensemble, orchestral, bowed]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 4, detuneCents: 11, stereoSpread: 0.8 }
        filter: { type: lowpass, cutoffHz: 3400, resonance: 0.15 }
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 6, stereoSpread: 0.5 }
        filter: { cutoffHz: 480, resonance: 0.3 }
        level: 0.7
    envelope: { attackSeconds: 0.22, releaseSeconds: 0.7 }
    filter: { cutoffHz: 7000 }
    modulation:
      velocityToCutoffOctaves: 1.6
      velocityToLevel: 0.55
      keyToPan: -0.35
      lfo: { rateHz: 5.4, delaySeconds: 0.3, pitchCents: 6 }
    effects: [{ type: reverb, wet: 0.32, params: { decaySeconds: 2.8 } }]
    level: 0.54

  - id: string-machine
    name: String Machine
    tags: [ensemble, seventies, analog]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 9, stereoSpread: 0.7 }
      - { type: wave, shape: sawtooth, semitones: 12, level: 0.55 }
    envelope: { attackSeconds: 0.14, releaseSeconds: 1.1 }
    filter: { type: highpass, cutoffHz: 330 }
    modulation: { velocityToLevel: 0.2 }
    effects:
      - { type: chorus, wet: 0.6, params: { rateHz: 0.65, depth: 0.8 } }
      - { type: chorus, wet: 0.4, params: { rateHz: 6, depth: 0.3 } }
      - { type: reverb, wet: 0.16, params: { decaySeconds: 2.2 } }
    level: 0.65

  - id: lyric-violin
    name: Lyric Violin
    tags: [violin, solo, bowed, breath, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 480, resonance: 0.4 } }
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 2700, resonance: 0.35 }, level: 1.5 }
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 1100, resonance: 0.5 }, level: 0.6 }
      - type: noise
        level: 0.04
        filter: { cutoffHz: 4200 }
        envelope: { decaySeconds: 0.25, sustainLevel: 0.4 }
    envelope: { attackSeconds: 0.08, releaseSeconds: 0.2 }
    filter: { cutoffHz: 7500 }
    modulation:
      velocityToCutoffOctaves: 1
      velocityToLevel: 0.5
      lfo: { rateHz: 5.9, delaySeconds: 0.22, pitchCents: 20 }
    voiceMode: mono
    glideSeconds: 0.05
    effects: [{ type: reverb, wet: 0.22 }]
    level: 0.97

  - id: singing-cello
    name: Singing Cello
    tags: [cello, solo, bowed, breath, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, filter: { type: lowpass, cutoffHz: 420, resonance: 0.4 } }
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 1400, resonance: 0.4 }, level: 0.8 }
      - type: noise
        color: pink
        level: 0.05
        filter: { cutoffHz: 2200 }
        envelope: { decaySeconds: 0.3, sustainLevel: 0.3 }
    envelope: { attackSeconds: 0.11, releaseSeconds: 0.3 }
    filter: { cutoffHz: 3600 }
    modulation:
      velocityToCutoffOctaves: 1
      velocityToLevel: 0.5
      lfo: { rateHz: 5.2, delaySeconds: 0.3, pitchCents: 16 }
    voiceMode: mono
    glideSeconds: 0.08
    effects: [{ type: reverb, wet: 0.2 }]
    level: 0.61

  - id: low-bows
    name: Low Bows
    tags: [contrabass, ensemble, bass, bowed]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 8, stereoSpread: 0.5 }
        filter: { type: lowpass, cutoffHz: 750, resonance: 0.2 }
      - type: wave
        shape: sawtooth
        semitones: -12
        level: 0.55
        filter: { type: lowpass, cutoffHz: 300 }
      - type: noise
        color: pink
        level: 0.1
        filter: { cutoffHz: 900 }
        envelope: { decaySeconds: 0.3, sustainLevel: 0.2 }
    envelope: { attackSeconds: 0.09, releaseSeconds: 0.5 }
    modulation: { velocityToLevel: 0.55 }
    effects: [{ type: reverb, wet: 0.26, params: { decaySeconds: 2.4, dampingHz: 3500 } }]
    level: 0.59

  - id: adagio
    name: Adagio
    tags: [ensemble, slow, cinematic, bowed, breath]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 4, detuneCents: 9, stereoSpread: 0.9 }
    envelope: { attackSeconds: 1.1, releaseSeconds: 2.4 }
    filter: { cutoffHz: 900 }
    modulation:
      filterEnvelope: { amountOctaves: 1.1, attackSeconds: 1.4, decaySeconds: 4, sustainLevel: 0.8 }
      keyToCutoff: 0.5
      velocityToCutoffOctaves: 1
      velocityToLevel: 0.4
      lfo: { rateHz: 5, delaySeconds: 0.8, pitchCents: 8 }
    effects: [{ type: reverb, wet: 0.4, params: { decaySeconds: 4.2, dampingHz: 4500 } }]
    level: 0.62

  - id: marcato
    name: Marcato
    tags: [ensemble, short, orchestral, bowed]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 10, stereoSpread: 0.7 }
      - { type: wave, shape: sawtooth, semitones: -12, level: 0.45 }
      - type: noise
        color: pink
        level: 0.35
        filter: { cutoffHz: 2400 }
        envelope: { decaySeconds: 0.12 }
    envelope: { attackSeconds: 0.018, decaySeconds: 0.9, sustainLevel: 0.22, releaseSeconds: 0.25 }
    filter: { cutoffHz: 2300 }
    modulation:
      filterEnvelope: { amountOctaves: 1.2, decaySeconds: 0.4 }
      velocityToCutoffOctaves: 1.8
      keyToCutoff: 0.4
    effects: [{ type: reverb, wet: 0.27 }]
    level: 1.31

  - id: shivering-tremolo
    name: Shivering Tremolo
    tags: [ensemble, tremolo, suspense, bowed]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 3, detuneCents: 13, stereoSpread: 0.8 }
        filter: { type: highpass, cutoffHz: 500 }
      - { type: noise, level: 0.08, filter: { cutoffHz: 3500 } }
    envelope: { attackSeconds: 0.1, releaseSeconds: 0.5 }
    filter: { cutoffHz: 4500 }
    modulation: { lfo: { rateHz: 12, shape: triangle, amplitudeDepth: 0.75, cutoffOctaves: 0.5 } }
    effects: [{ type: reverb, wet: 0.26, params: { decaySeconds: 2.4 } }]
    level: 1.53

  - id: tape-violins
    name: Tape Violins
    tags: [ensemble, tape, sixties]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 10 }
        filter: { cutoffHz: 1500, resonance: 0.2 }
        level: 1.6
      - { type: noise, color: pink, level: 0.04 }
    envelope: { attackSeconds: 0.05, releaseSeconds: 0.07 }
    filter: { cutoffHz: 3600, resonance: 0.25 }
    modulation: { velocityToLevel: 0.15, lfo: { rateHz: 1.3, pitchCents: 9 } }
    effects:
      - { type: distortion, wet: 0.3, params: { drive: 0.3, toneHz: 4000 } }
      - { type: reverb, wet: 0.18, params: { decaySeconds: 1.6, dampingHz: 3500 } }
    level: 1.09

  - id: disco-octaves
    name: Disco Octaves
    tags: [ensemble, disco, bright]
    sources:
      - type: harmonics
        amplitudes:
          [
            0,
            1,
            0,
            0.9,
            0,
            0.33,
            0,
            0.48,
            0,
            0.2,
            0,
            0.3,
            0,
            0.14,
            0,
            0.24,
            0,
            0.11,
            0,
            0.19,
            0,
            0.09,
            0,
            0.15,
            0,
            0.08,
            0,
            0.13,
          ]
        unison: { voiceCount: 3, detuneCents: 9, stereoSpread: 0.7 }
      - { type: wave, shape: sawtooth, level: 0.45 }
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.2 }
    filter: { cutoffHz: 6500, resonance: 0.1 }
    modulation:
      velocityToCutoffOctaves: 1.2
      pitchEnvelope: { semitones: -0.8, decaySeconds: 0.14 }
      lfo: { rateHz: 6.2, delaySeconds: 0.2, pitchCents: 10 }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.5, dampingHz: 9000 } }]
    level: 0.65

  - id: flageolets
    name: Flageolets
    tags: [harmonics, high, glassy, bowed]
    sources:
      - type: harmonics
        amplitudes: [1, 0.14, 0.07, 0.03]
        semitones: 24
        unison: { voiceCount: 3, detuneCents: 7, stereoSpread: 0.8 }
      - { type: noise, level: 0.1, filter: { cutoffHz: 5000, resonance: 0.3 } }
    envelope: { attackSeconds: 0.5, releaseSeconds: 1.3 }
    modulation: { velocityToLevel: 0.4, lfo: { rateHz: 5.5, pitchCents: 5 } }
    effects: [{ type: reverb, wet: 0.4, params: { decaySeconds: 3.8, dampingHz: 9000 } }]
    level: 0.52

  - id: viol-consort
    name: Viol Consort
    tags: [viol, early-music, bowed, breath]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.2
        filter: { cutoffHz: 900, resonance: 0.2 }
        level: 1.5
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 2200, resonance: 0.5 }, level: 0.6 }
      - { type: wave, shape: sine, level: 0.12 }
    envelope: { attackSeconds: 0.16, decaySeconds: 2.5, sustainLevel: 0.6, releaseSeconds: 0.3 }
    modulation: { velocityToLevel: 0.5, keyToPan: 0.5 }
    effects: [{ type: reverb, wet: 0.2, params: { decaySeconds: 1.7 } }]
    level: 1.08

  - id: hurdy-gurdy
    name: Hurdy-Gurdy
    tags: [folk, drone, bowed, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.1
        filter: { type: highpass, cutoffHz: 450, resonance: 0.3 }
      - type: wave
        shape: sawtooth
        semitones: -12
        level: 0.5
        filter: { type: lowpass, cutoffHz: 1400 }
      - type: wave
        shape: sawtooth
        semitones: -5
        level: 0.25
        filter: { type: lowpass, cutoffHz: 1800 }
    envelope: { attackSeconds: 0.03, releaseSeconds: 0.12 }
    modulation: { velocityToLevel: 0.2, lfo: { rateHz: 4, shape: rampDown, amplitudeDepth: 0.35 } }
    effects:
      - { type: distortion, wet: 0.35 }
      - { type: reverb, wet: 0.13, params: { decaySeconds: 1.1 } }
    level: 0.48

  - id: sarangi
    name: Sarangi
    tags: [indian, solo, bowed, breath, continuous-pitch]
    sources:
      - type: wave
        shape: pulse
        pulseWidth: 0.27
        filter: { cutoffHz: 800, resonance: 0.55 }
        level: 1.4
      - { type: wave, shape: sawtooth, filter: { cutoffHz: 3300, resonance: 0.6 }, level: 1.6 }
    envelope: { attackSeconds: 0.1, releaseSeconds: 0.6 }
    modulation:
      velocityToLevel: 0.4
      pitchEnvelope: { semitones: -2, decaySeconds: 0.3 }
      lfo: { rateHz: 6.5, delaySeconds: 0.5, pitchCents: 24 }
    voiceMode: mono
    glideSeconds: 0.18
    effects:
      - { type: delay, wet: 0.2, params: { timeSeconds: 0.0382, feedback: 0.7, toneHz: 5000 } }
      - { type: reverb, wet: 0.26, params: { decaySeconds: 3 } }
    level: 1.05

  - id: electric-violin
    name: Electric Violin
    tags: [violin, electric, overdrive, breath, continuous-pitch]
    sources:
      - { type: wave, shape: sawtooth, filter: { type: lowpass, cutoffHz: 2400, resonance: 0.45 } }
    envelope: { attackSeconds: 0.06, releaseSeconds: 0.25 }
    filter: { type: highpass, cutoffHz: 350 }
    modulation:
      breathToCutoffOctaves: 0
      velocityToLevel: 0.3
      lfo: { rateHz: 6, delaySeconds: 0.3, pitchCents: 22 }
    voiceMode: mono
    glideSeconds: 0.07
    effects:
      - { type: distortion, wet: 0.7, params: { drive: 0.55, toneHz: 5200 } }
      - { type: chorus, wet: 0.3 }
      - { type: delay, wet: 0.3, params: { timeSeconds: 0.4, feedback: 0.45 } }
    level: 0.53

  - id: galloping-bows
    name: Galloping Bows
    tags: [ensemble, arpeggio, cinematic]
    sources:
      - type: wave
        shape: sawtooth
        unison: { voiceCount: 2, detuneCents: 9, stereoSpread: 0.6 }
      - { type: wave, shape: sawtooth, semitones: -12, level: 0.7 }
      - type: noise
        color: pink
        level: 0.3
        filter: { cutoffHz: 1800 }
        envelope: { decaySeconds: 0.06 }
    envelope: { attackSeconds: 0.012, decaySeconds: 0.35, sustainLevel: 0.1, releaseSeconds: 0.14 }
    filter: { cutoffHz: 1700 }
    modulation: { velocityToCutoffOctaves: 1.5, keyToCutoff: 0.4 }
    groove: { arpeggiatorMode: up, rate: 1/16T }
    effects: [{ type: reverb, wet: 0.25, params: { decaySeconds: 1.8 } }]
    level: 1.08
