# A kit lists only what differs from src/synth/drums/drumPieces.ts.
packId: core
category: drums
sounds:
  - id: studio-kit
    name: Studio Kit
    tags: [kit, acoustic, pop]
    sources: [{ type: drums }]
    envelope: { attackSeconds: 0.001 }
    effects: [{ type: reverb, wet: 0.1, params: { decaySeconds: 0.8 } }]
    level: 1.25

  - id: boom-box-kit
    name: Boom Box Kit
    tags: [kit, electronic, hip-hop, analog]
    sources:
      - type: drums
        pieces:
          kick:
            frequencyHz: 48
            sweepSemitones: 9
            sweepSeconds: 0.05
            toneDecaySeconds: 1.7
            noiseLevel: 0.08
          snare:
            frequencyHz: 238
            sweepSemitones: 0
            toneDecaySeconds: 0.14
            overtoneRatio: 2
            noiseLevel: 0.9
            noiseDecaySeconds: 0.2
            noiseFilterType: highpass
            noiseCutoffHz: 1900
          clap:
            noiseDecaySeconds: 0.4
            noiseFilterType: bandpass
            noiseCutoffHz: 1050
            noiseResonance: 0.3
          tom:
            frequencyHz: 130
            sweepSemitones: 3
            toneDecaySeconds: 0.8
            overtoneLevel: 0
            noiseLevel: 0.05
          closedHat: { noiseLevel: 0, metalLevel: 1.3, noiseDecaySeconds: 0.07 }
          openHat: { noiseLevel: 0, metalLevel: 1.3, noiseDecaySeconds: 0.6 }
          crash: { noiseLevel: 0.1, metalLevel: 1.1, noiseDecaySeconds: 3 }
          cowbell: { frequencyHz: 540, toneDecaySeconds: 0.55, drive: 0.6 }
          conga: { sweepSemitones: 0, noiseLevel: 0, overtoneLevel: 0, toneDecaySeconds: 0.4 }
          rim: { frequencyHz: 455, toneDecaySeconds: 0.04, drive: 0.5 }
    envelope: { attackSeconds: 0.001 }
    level: 1.06

  - id: warehouse-kit
    name: Warehouse Kit
    tags: [kit, electronic, house, techno]
    sources:
      - type: drums
        pieces:
          kick:
            frequencyHz: 54
            sweepSemitones: 30
            sweepSeconds: 0.13
            toneDecaySeconds: 0.55
            drive: 0.45
            noiseLevel: 0.6
          snare:
            frequencyHz: 195
            sweepSemitones: 10
            noiseLevel: 1.6
            noiseDecaySeconds: 0.32
            noiseFilterType: highpass
            noiseCutoffHz: 1100
          clap:
            level: 2
            noiseDecaySeconds: 0.42
            noiseFilterType: bandpass
            noiseCutoffHz: 1200
            noiseResonance: 0.25
          tom: { frequencyHz: 105, sweepSemitones: 12, sweepSeconds: 0.3, drive: 0.25 }
          closedHat:
            level: 1
            noiseLevel: 1
            metalLevel: 0.6
            noiseDecaySeconds: 0.13
            noiseFilterType: highpass
            noiseCutoffHz: 8500
          openHat:
            level: 0.95
            noiseLevel: 1
            metalLevel: 0.6
            noiseDecaySeconds: 0.7
            noiseFilterType: highpass
            noiseCutoffHz: 7800
          ride: { level: 0.7, noiseLevel: 0.5 }
    envelope: { attackSeconds: 0.001 }
    effects:
      - { type: compressor, wet: 0.6 }
      - { type: reverb, wet: 0.08, params: { decaySeconds: 1.1 } }
    level: 0.74

  - id: arena-kit
    name: Arena Kit
    tags: [kit, acoustic, rock, big]
    sources:
      - type: drums
        pieces:
          kick:
            frequencyHz: 58
            sweepSemitones: 16
            toneDecaySeconds: 0.45
            noiseLevel: 1.1
            noiseDecaySeconds: 0.04
            noiseFilterType: bandpass
            noiseCutoffHz: 3400
          snare:
            level: 1.7
            frequencyHz: 165
            toneDecaySeconds: 0.35
            noiseLevel: 1.5
            noiseDecaySeconds: 0.5
            noiseFilterType: bandpass
            noiseCutoffHz: 2400
          tom:
            level: 1.6
            frequencyHz: 100
            toneDecaySeconds: 1.2
            noiseLevel: 0.7
            noiseDecaySeconds: 0.12
          closedHat: { noiseDecaySeconds: 0.17, noiseFilterType: highpass, noiseCutoffHz: 5200 }
          openHat: { noiseDecaySeconds: 1.3, noiseFilterType: highpass, noiseCutoffHz: 4500 }
          crash: { level: 0.9, noiseDecaySeconds: 3.6 }
    envelope: { attackSeconds: 0.001 }
    effects:
      - { type: compressor, wet: 0.7, params: { thresholdDb: -28 } }
      - type: reverb
        wet: 0.36
        params: { decaySeconds: 2.3, dampingHz: 6500, preDelaySeconds: 0.03 }
    level: 1.37

  - id: brush-kit
    name: Brush Kit
    tags: [kit, acoustic, jazz, brushes]
    sources:
      - type: drums
        pieces:
          kick:
            level: 1.1
            frequencyHz: 72
            sweepSemitones: 5
            toneDecaySeconds: 0.55
            noiseLevel: 0.1
          snare:
            level: 1
            toneLevel: 0.18
            frequencyHz: 220
            noiseLevel: 1.3
            noiseAttackSeconds: 0.018
            noiseDecaySeconds: 0.5
            noiseFilterType: bandpass
            noiseCutoffHz: 3000
          clap:
            level: 0.8
            burstCount: 1
            noiseAttackSeconds: 0.12
            noiseDecaySeconds: 0.5
            noiseFilterType: bandpass
            noiseCutoffHz: 4200
            noiseResonance: 0
          tom:
            level: 1
            frequencyHz: 165
            sweepSemitones: 2
            toneDecaySeconds: 0.7
            noiseLevel: 0.5
            noiseDecaySeconds: 0.2
          closedHat:
            level: 0.45
            noiseAttackSeconds: 0.006
            noiseDecaySeconds: 0.11
            noiseFilterType: bandpass
            noiseCutoffHz: 6000
            noiseResonance: 0.2
          openHat: { level: 0.4 }
          ride: { level: 0.75, noiseLevel: 0.35, noiseDecaySeconds: 4 }
          crash: { level: 0.45, noiseAttackSeconds: 0.03 }
    envelope: { attackSeconds: 0.001 }
    effects: [{ type: reverb, wet: 0.16, params: { decaySeconds: 1.1 } }]
    level: 1.56

  - id: dusty-break-kit
    name: Dusty Break Kit
    tags: [kit, lo-fi, hip-hop, boom-bap]
    sources:
      - type: drums
        pieces:
          kick:
            frequencyHz: 62
            sweepSemitones: 14
            toneDecaySeconds: 0.32
            drive: 0.5
            noiseLevel: 0.7
            noiseDecaySeconds: 0.08
            noiseFilterType: lowpass
            noiseCutoffHz: 1100
          snare:
            level: 1.6
            frequencyHz: 205
            drive: 0.4
            noiseLevel: 1.7
            noiseDecaySeconds: 0.26
            noiseFilterType: bandpass
            noiseCutoffHz: 1900
            noiseResonance: 0.1
          closedHat:
            level: 1
            noiseFilterType: highpass
            noiseCutoffHz: 4000
            noiseDecaySeconds: 0.1
          openHat:
            level: 0.9
            noiseFilterType: highpass
            noiseCutoffHz: 3600
            noiseDecaySeconds: 0.45
          tom: { toneDecaySeconds: 0.35, overtoneLevel: 0 }
          crash: { noiseFilterType: highpass, noiseCutoffHz: 2200, noiseDecaySeconds: 1.6 }
    envelope: { attackSeconds: 0.001 }
    filter: { cutoffHz: 4600, resonance: 0.2 }
    effects:
      - { type: distortion, wet: 0.5, params: { toneHz: 5500 } }
      - { type: reverb, wet: 0.1, params: { decaySeconds: 0.5, dampingHz: 3000 } }
    level: 0.84

  - id: hexagon-kit
    name: Hexagon Kit
    tags: [kit, electronic, eighties, disco]
    sources:
      - type: drums
        pieces:
          kick:
            frequencyHz: 60
            sweepSemitones: 26
            sweepSeconds: 0.25
            toneDecaySeconds: 0.4
            noiseLevel: 0.9
            noiseDecaySeconds: 0.05
          snare:
            toneLevel: 0.9
            frequencyHz: 170
            sweepSemitones: 14
            sweepSeconds: 0.4
            toneDecaySeconds: 0.5
            overtoneLevel: 0
            noiseLevel: 1.2
            noiseDecaySeconds: 0.55
            noiseFilterType: lowpass
            noiseCutoffHz: 6000
          tom:
            level: 1.5
            frequencyHz: 95
            sweepSemitones: 17
            sweepSeconds: 1.1
            toneDecaySeconds: 1.2
            overtoneLevel: 0
            noiseLevel: 0.5
            noiseDecaySeconds: 0.5
            noiseFilterType: lowpass
            noiseCutoffHz: 2600
          conga: { frequencyHz: 420, sweepSemitones: 19, sweepSeconds: 0.5, toneDecaySeconds: 0.5 }
          closedHat: { metalLevel: 0, noiseLevel: 1.1 }
          openHat: { metalLevel: 0, noiseLevel: 1 }
          rim: { frequencyHz: 900, sweepSemitones: 24, toneDecaySeconds: 0.12 }
    envelope: { attackSeconds: 0.001 }
    effects: [{ type: reverb, wet: 0.28, params: { decaySeconds: 1, dampingHz: 10000 } }]
    level: 0.99

  - id: cocktail-rhythm-box
    name: Cocktail Rhythm Box
    tags: [kit, electronic, vintage, lounge]
    sources:
      - type: drums
        pieces:
          kick:
            level: 1.4
            frequencyHz: 68
            sweepSemitones: 0
            toneDecaySeconds: 0.22
            noiseLevel: 0
          snare:
            level: 1
            frequencyHz: 310
            sweepSemitones: 0
            toneDecaySeconds: 0.07
            overtoneLevel: 0
            noiseLevel: 0.8
            noiseDecaySeconds: 0.13
            noiseFilterType: bandpass
            noiseCutoffHz: 5200
            noiseResonance: 0.2
          clap:
            level: 1
            burstCount: 1
            noiseDecaySeconds: 0.1
            noiseFilterType: bandpass
            noiseCutoffHz: 3000
            noiseResonance: 0.3
          tom:
            frequencyHz: 210
            sweepSemitones: 0
            toneDecaySeconds: 0.22
            overtoneLevel: 0
            noiseLevel: 0
          closedHat:
            metalLevel: 0
            noiseLevel: 1.2
            noiseDecaySeconds: 0.06
            noiseFilterType: bandpass
            noiseCutoffHz: 9000
            noiseResonance: 0.4
          openHat:
            metalLevel: 0
            noiseLevel: 1.2
            noiseDecaySeconds: 0.35
            noiseFilterType: bandpass
            noiseCutoffHz: 9000
            noiseResonance: 0.4
          crash:
            metalLevel: 0
            noiseLevel: 1
            noiseDecaySeconds: 0.9
            noiseFilterType: bandpass
            noiseCutoffHz: 7500
            noiseResonance: 0.3
          conga: { frequencyHz: 330, sweepSemitones: 0, noiseLevel: 0, toneDecaySeconds: 0.18 }
          rim: { frequencyHz: 1400, overtoneLevel: 0, noiseLevel: 0 }
          cowbell: { frequencyHz: 780, toneDecaySeconds: 0.12, drive: 0 }
    envelope: { attackSeconds: 0.001 }
    effects: [{ type: reverb, wet: 0.08, params: { decaySeconds: 0.9, dampingHz: 4000 } }]
    level: 2.16

  - id: cartridge-kit
    name: Cartridge Kit
    tags: [kit, chiptune, game]
    sources:
      - type: drums
        pieces:
          kick:
            level: 1.1
            frequencyHz: 58
            sweepSemitones: 36
            sweepSeconds: 0.12
            toneDecaySeconds: 0.2
            drive: 1
            noiseLevel: 0
          snare:
            level: 1.1
            toneLevel: 0.5
            frequencyHz: 220
            sweepSemitones: 19
            toneDecaySeconds: 0.09
            overtoneLevel: 0
            drive: 1
            noiseLevel: 1.2
            noiseDecaySeconds: 0.22
            noiseFilterType: lowpass
            noiseCutoffHz: 9000
          clap:
            level: 1
            burstCount: 3
            noiseDecaySeconds: 0.12
            noiseFilterType: lowpass
            noiseCutoffHz: 4000
          tom:
            level: 0.8
            frequencyHz: 150
            sweepSemitones: 14
            sweepSeconds: 0.3
            toneDecaySeconds: 0.3
            overtoneLevel: 0
            drive: 1
            noiseLevel: 0
          closedHat:
            metalLevel: 0
            noiseLevel: 1
            noiseDecaySeconds: 0.04
            noiseFilterType: highpass
            noiseCutoffHz: 3000
          openHat:
            metalLevel: 1.2
            noiseLevel: 0
            metalSemitones: 12
            noiseDecaySeconds: 0.3
            noiseFilterType: highpass
            noiseCutoffHz: 2500
          crash:
            metalLevel: 0
            noiseLevel: 1
            noiseDecaySeconds: 1.1
            noiseFilterType: lowpass
            noiseCutoffHz: 7000
          cowbell: { frequencyHz: 988, overtoneRatio: 1.33, drive: 1 }
          woodblock: { level: 0.5, frequencyHz: 1320, drive: 1 }
          conga: { level: 0.6, frequencyHz: 440, sweepSemitones: -12, drive: 1 }
    envelope: { attackSeconds: 0.001 }
    level: 0.98

  - id: foundry-kit
    name: Foundry Kit
    tags: [kit, industrial, distorted, metal]
    sources:
      - type: drums
        pieces:
          kick:
            frequencyHz: 46
            sweepSemitones: 32
            toneDecaySeconds: 0.8
            drive: 0.9
            noiseLevel: 1
            noiseDecaySeconds: 0.15
            noiseFilterType: bandpass
            noiseCutoffHz: 700
          snare:
            frequencyHz: 260
            overtoneRatio: 2.76
            overtoneLevel: 1
            toneDecaySeconds: 0.45
            drive: 0.7
            noiseLevel: 0
            metalLevel: 1.8
            metalSemitones: -12
            noiseDecaySeconds: 0.45
            noiseFilterType: bandpass
            noiseCutoffHz: 1700
            noiseResonance: 0.4
          tom: { frequencyHz: 140, overtoneRatio: 3.4, overtoneLevel: 0.9, noiseLevel: 0 }
          closedHat:
            metalSemitones: -10
            noiseFilterType: bandpass
            noiseCutoffHz: 3600
            noiseResonance: 0.6
            level: 1.3
            noiseDecaySeconds: 0.14
          openHat:
            metalSemitones: -10
            noiseFilterType: bandpass
            noiseCutoffHz: 3000
            noiseResonance: 0.6
            level: 1.3
          clap:
            burstCount: 7
            noiseFilterType: bandpass
            noiseCutoffHz: 800
            noiseResonance: 0.5
          crash:
            noiseLevel: 0
            metalLevel: 1.1
            metalSemitones: -15
            noiseFilterType: highpass
            noiseCutoffHz: 900
          cowbell: { frequencyHz: 830, overtoneRatio: 2.41, toneDecaySeconds: 1.1 }
    envelope: { attackSeconds: 0.001 }
    effects:
      - { type: distortion, wet: 0.75, params: { drive: 0.55, toneHz: 7000 } }
      - { type: reverb, wet: 0.22, params: { decaySeconds: 1.5, dampingHz: 5000 } }
    level: 0.4

  - id: hand-percussion-kit
    name: Hand Percussion Kit
    tags: [kit, cajon, acoustic, latin]
    sources:
      - type: drums
        pieces:
          kick:
            level: 1.6
            frequencyHz: 82
            sweepSemitones: 6
            sweepSeconds: 0.05
            toneDecaySeconds: 0.25
            overtoneLevel: 0.35
            overtoneRatio: 2.1
            noiseLevel: 0.5
            noiseDecaySeconds: 0.06
            noiseFilterType: lowpass
            noiseCutoffHz: 700
          snare:
            level: 1.3
            frequencyHz: 340
            sweepSemitones: 3
            toneDecaySeconds: 0.09
            noiseLevel: 1.1
            noiseDecaySeconds: 0.13
            noiseFilterType: bandpass
            noiseCutoffHz: 2600
            noiseResonance: 0.15
          clap:
            burstCount: 2
            noiseDecaySeconds: 0.11
            noiseFilterType: bandpass
            noiseCutoffHz: 1700
            noiseResonance: 0.35
          tom:
            frequencyHz: 190
            sweepSemitones: 2
            sweepSeconds: 0.06
            toneDecaySeconds: 0.42
            overtoneRatio: 2.3
            overtoneLevel: 0.35
            noiseDecaySeconds: 0.03
          closedHat:
            metalLevel: 0
            noiseLevel: 1
            noiseAttackSeconds: 0.02
            noiseDecaySeconds: 0.09
            noiseFilterType: bandpass
            noiseCutoffHz: 6000
            noiseResonance: 0.2
          openHat:
            metalLevel: 1.3
            metalSemitones: 8
            burstCount: 3
            noiseDecaySeconds: 0.35
            noiseFilterType: bandpass
            noiseCutoffHz: 8000
            noiseResonance: 0.35
            level: 1
          crash:
            level: 0.5
            noiseAttackSeconds: 0.08
            metalSemitones: 12
            noiseDecaySeconds: 1.8
            noiseFilterType: highpass
            noiseCutoffHz: 7000
          ride:
            toneLevel: 0.6
            frequencyHz: 2500
            metalLevel: 0.1
            noiseLevel: 0
            toneDecaySeconds: 2
          conga: { level: 1.3 }
    envelope: { attackSeconds: 0.001 }
    effects: [{ type: reverb, wet: 0.12, params: { decaySeconds: 0.8 } }]
    level: 1.94

  - id: thunder-drums
    name: Thunder Drums
    tags: [kit, cinematic, taiko, epic]
    sources:
      - type: drums
        pieces:
          kick:
            level: 2
            frequencyHz: 44
            sweepSemitones: 8
            sweepSeconds: 0.2
            toneDecaySeconds: 1.6
            overtoneRatio: 1.6
            overtoneLevel: 0.45
            noiseLevel: 1.2
            noiseDecaySeconds: 0.35
            noiseFilterType: lowpass
            noiseCutoffHz: 380
          snare:
            frequencyHz: 120
            toneDecaySeconds: 0.6
            overtoneLevel: 0.7
            noiseLevel: 1.3
            noiseDecaySeconds: 0.25
            noiseFilterType: bandpass
            noiseCutoffHz: 900
          tom:
            level: 1.8
            frequencyHz: 78
            sweepSemitones: 4
            toneDecaySeconds: 1.4
            overtoneLevel: 0.55
            noiseLevel: 1
            noiseDecaySeconds: 0.2
            noiseFilterType: lowpass
            noiseCutoffHz: 800
          clap:
            burstCount: 6
            noiseFilterType: bandpass
            noiseCutoffHz: 700
            noiseResonance: 0.1
          closedHat:
            toneLevel: 0.7
            frequencyHz: 1150
            toneDecaySeconds: 0.05
            metalLevel: 0
            noiseLevel: 0.5
            noiseDecaySeconds: 0.03
            noiseFilterType: bandpass
            noiseCutoffHz: 2400
          openHat:
            metalSemitones: -9
            noiseFilterType: highpass
            noiseCutoffHz: 2500
            level: 0.4
          crash:
            metalSemitones: -20
            noiseAttackSeconds: 0.06
            noiseDecaySeconds: 5
            noiseFilterType: bandpass
            noiseCutoffHz: 1100
            level: 1.3
    envelope: { attackSeconds: 0.001 }
    effects:
      - type: reverb
        wet: 0.4
        params: { decaySeconds: 3.4, dampingHz: 3200, preDelaySeconds: 0.03 }
    level: 1.17

  - id: microchip-kit
    name: Microchip Kit
    tags: [kit, electronic, minimal, glitch]
    sources:
      - type: drums
        pieces:
          kick:
            frequencyHz: 50
            sweepSemitones: 44
            sweepSeconds: 0.025
            toneDecaySeconds: 0.22
            noiseLevel: 0
          snare:
            toneLevel: 0.7
            frequencyHz: 720
            sweepSemitones: 18
            sweepSeconds: 0.02
            toneDecaySeconds: 0.05
            noiseLevel: 0.9
            noiseDecaySeconds: 0.05
            noiseFilterType: highpass
            noiseCutoffHz: 5000
          clap:
            burstCount: 5
            noiseDecaySeconds: 0.03
            noiseFilterType: bandpass
            noiseCutoffHz: 3400
            noiseResonance: 0.6
          tom:
            frequencyHz: 310
            sweepSemitones: -12
            sweepSeconds: 0.08
            toneDecaySeconds: 0.16
            overtoneLevel: 0
            noiseLevel: 0
          closedHat:
            toneLevel: 0.5
            frequencyHz: 7600
            toneDecaySeconds: 0.03
            metalLevel: 0
            noiseLevel: 0.5
            noiseDecaySeconds: 0.02
          openHat:
            toneLevel: 0.3
            frequencyHz: 6200
            toneDecaySeconds: 0.25
            metalLevel: 0
            noiseLevel: 0.3
            burstCount: 8
            noiseDecaySeconds: 0.04
          crash:
            burstCount: 8
            noiseDecaySeconds: 0.4
            noiseFilterType: bandpass
            noiseCutoffHz: 6000
            noiseResonance: 0.8
          rim: { frequencyHz: 1900, toneDecaySeconds: 0.03 }
    envelope: { attackSeconds: 0.001 }
    effects: [{ type: delay, wet: 0.17, params: { timeSeconds: 0.1875, toneHz: 9000 } }]
    level: 1.83
