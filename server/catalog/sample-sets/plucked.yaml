sampleSets:
  - id: nylon-guitar
    rootNotes: &guitar-roots [40, 45, 50, 55, 59, 64, 69, 75, 82]
    velocitySplits: [84]
    sampleSeconds: &guitar-seconds { 40: 1.9, 82: 1.2 }
    loopSeconds: &guitar-loops { 40: 0.6, 82: 0.25 }
    model:
      type: string
      inharmonicity: 0.00004
      excitationPosition: 0.19
      excitationCutoffHz: { 40: 1700, 82: 2600 }
      excitationOrder: 1.6
      spectralSlope: 1.15
      decaySeconds: { 40: 28, 82: 10 }
      highDecaySeconds: 1.3
      promptDecayRatio: 0.2
      attackSeconds: 0.003
      body:
        highpassHz: 80
        resonances: [[100, 25, 7], [205, 50, 7], [400, 90, 4], [2400, 1500, 2]]
        ripple: 0.5
      noises:
        - { levelDb: -14, bandHz: [90, 240], decaySeconds: 0.2 }
        - { levelDb: -26, bandHz: [1200, 4000], decaySeconds: 0.025 }

  - id: steel-guitar
    rootNotes: *guitar-roots
    velocitySplits: [84]
    sampleSeconds: *guitar-seconds
    loopSeconds: *guitar-loops
    model: &steel-guitar
      type: string
      inharmonicity: { 40: 0.00009, 64: 0.00002, 82: 0.00008 }
      excitationPosition: 0.15
      excitationCutoffHz: 5000
      excitationOrder: 1.4
      spectralSlope: 0.9
      decaySeconds: { 40: 26, 82: 9 }
      highDecaySeconds: 2.4
      promptDecayRatio: 0.2
      unisonCents: 0.6
      body:
        highpassHz: 78
        resonances: [[98, 25, 6], [190, 50, 6], [750, 500, -5], [3800, 2500, 3]]
        ripple: 0.55
      noises:
        - { levelDb: -15, bandHz: [90, 230], decaySeconds: 0.2 }
        - { levelDb: -15, bandHz: [2500, 9000], decaySeconds: 0.02 }

  - id: twelve-string
    rootNotes: *guitar-roots
    sampleSeconds: { 40: 2.6, 82: 1.8 }
    loopSeconds: { 40: 1.1, 82: 0.7 }
    model: { <<: *steel-guitar, octaveLevel: 0.8, unisonCents: 4, aftersound: 0.65 }

  - id: solid-body-guitar
    rootNotes: *guitar-roots
    velocitySplits: [84]
    sampleSeconds: *guitar-seconds
    loopSeconds: *guitar-loops
    model:
      type: string
      inharmonicity: { 40: 0.0001, 64: 0.00002, 82: 0.00008 }
      excitationPosition: 0.13
      excitationCutoffHz: 3500
      excitationOrder: 1.3
      pickupPosition: 0.16
      decaySeconds: { 40: 34, 82: 14 }
      highDecaySeconds: 2.6
      aftersound: 0.7
      body: { highpassHz: 85, lowpassHz: 4600, resonances: [[3200, 1600, 7]] }
      noises: [{ levelDb: -17, bandHz: [900, 4000], decaySeconds: 0.02 }]

  - id: archtop-guitar
    rootNotes: *guitar-roots
    sampleSeconds: *guitar-seconds
    loopSeconds: *guitar-loops
    model:
      type: string
      excitationPosition: 0.21
      excitationCutoffHz: 1300
      pickupPosition: 0.24
      decaySeconds: { 40: 15, 82: 7 }
      highDecaySeconds: 0.7
      aftersound: 0.55
      body: { highpassHz: 75, lowpassHz: 3000, resonances: [[260, 200, 3]], ripple: 0.2 }
      noises: [{ levelDb: -17, bandHz: [250, 1600], decaySeconds: 0.03 }]

  - id: upright-bass
    rootNotes: &bass-roots [28, 33, 38, 43, 48, 54, 60, 68]
    velocitySplits: [90]
    sampleSeconds: &bass-seconds { 28: 1.8, 68: 1.2 }
    loopSeconds: &bass-loops { 28: 0.6, 68: 0.3 }
    model:
      type: string
      inharmonicity: 0.0001
      excitationPosition: 0.22
      excitationCutoffHz: { 28: 520, 68: 950 }
      excitationOrder: 1.6
      spectralSlope: 1.15
      decaySeconds: { 28: 22, 68: 9 }
      highDecaySeconds: 0.12
      promptDecayRatio: 0.16
      attackSeconds: 0.006
      body:
        highpassHz: 48
        resonances: [[62, 20, 4], [105, 40, 6], [420, 200, 3], [900, 400, 4]]
        ripple: 0.45
      noises:
        - { levelDb: -9, bandHz: [60, 190], decaySeconds: 0.18 }
        - { levelDb: -27, bandHz: [700, 2400], decaySeconds: 0.05 }

  - id: finger-bass
    rootNotes: *bass-roots
    velocitySplits: [90]
    sampleSeconds: *bass-seconds
    loopSeconds: *bass-loops
    model: &finger-bass
      type: string
      inharmonicity: 0.00012
      excitationPosition: 0.17
      excitationCutoffHz: { 28: 750, 68: 1200 }
      excitationOrder: 1.6
      spectralSlope: 1.5
      pickupPosition: 0.15
      decaySeconds: { 28: 32, 68: 16 }
      highDecaySeconds: 0.5
      aftersound: 0.7
      attackSeconds: 0.004
      body: { highpassHz: 32, lowpassHz: 4000, resonances: [[1800, 1200, 4]] }
      noises: [{ levelDb: -24, bandHz: [300, 1800], decaySeconds: 0.03 }]

  - id: slap-bass
    rootNotes: *bass-roots
    velocitySplits: [100]
    sampleSeconds: *bass-seconds
    loopSeconds: *bass-loops
    model:
      <<: *finger-bass
      excitationPosition: 0.27
      excitationCutoffHz: 3400
      spectralSlope: 0.85
      highDecaySeconds: 0.7
      aftersound: 0.45
      promptDecayRatio: 0.1
      attackSeconds: 0.001
      body: { highpassHz: 32, resonances: [[70, 70, 5], [550, 600, -9], [2800, 2200, 7]] }
      noises: [{ levelDb: -8, bandHz: [1500, 5500], decaySeconds: 0.04 }]

  - id: harp
    rootNotes: [31, 38, 45, 51, 57, 63, 69, 75, 82, 89, 96]
    sampleSeconds: { 31: 2.6, 69: 2, 96: 0.9 }
    loopSeconds: { 31: 0.7, 96: 0.2 }
    model:
      type: string
      inharmonicity: 0.00006
      excitationPosition: 0.38
      excitationCutoffHz: { 31: 600, 60: 1200, 96: 2600 }
      excitationOrder: 1.5
      spectralSlope: 1.2
      decaySeconds: { 31: 24, 60: 11, 96: 3 }
      highDecaySeconds: 1
      promptDecayRatio: 0.22
      attackSeconds: 0.004
      body: { highpassHz: 75, resonances: [[240, 200, 4]], ripple: 0.45 }
      noises: [{ levelDb: -17, bandHz: [130, 520], decaySeconds: 0.16 }]

  - id: pizzicato
    rootNotes: [31, 38, 45, 51, 57, 63, 69, 76, 84]
    velocitySplits: [84]
    sampleSeconds: { 31: 1.8, 57: 1.1, 84: 0.55 }
    model:
      type: string
      excitationPosition: 0.27
      excitationCutoffHz: { 31: 650, 60: 1700, 84: 2400 }
      excitationOrder: 1.6
      decaySeconds: { 31: 3.2, 57: 1.7, 84: 0.7 }
      highDecaySeconds: 0.35
      aftersound: 0.6
      unisonCents: 7
      attackSeconds: 0.006
      body:
        highpassHz: 70
        resonances: [[105, 40, 4], [280, 70, 6], [480, 130, 6], [2400, 1400, 5]]
        ripple: 0.6
      noises: [{ levelDb: -12, bandHz: [180, 650], decaySeconds: 0.16 }]

  - id: banjo
    rootNotes: &high-roots [45, 50, 55, 60, 65, 70, 76, 83]
    sampleSeconds: { 45: 1.8, 83: 1 }
    model:
      type: string
      excitationPosition: 0.1
      excitationCutoffHz: 4200
      spectralSlope: 0.7
      decaySeconds: { 45: 5, 83: 2.2 }
      highDecaySeconds: 1
      aftersound: 0.25
      promptDecayRatio: 0.18
      attackSeconds: 0.001
      body:
        {
          highpassHz: 270,
          resonances: [[390, 150, 6], [850, 300, 6], [3100, 1200, 6]],
          ripple: 0.7,
        }
      noises: [{ levelDb: -7, bandHz: [300, 2600], decaySeconds: 0.05 }]

  - id: mandolin
    rootNotes: *high-roots
    sampleSeconds: 1.8
    loopSeconds: 0.7
    model:
      type: string
      inharmonicity: 0.0001
      excitationPosition: 0.17
      excitationCutoffHz: 3800
      spectralSlope: 0.75
      decaySeconds: { 45: 14, 83: 7 }
      highDecaySeconds: 2
      aftersound: 0.6
      promptDecayRatio: 0.12
      unisonCents: 5
      body: { highpassHz: 210, resonances: [[430, 150, 6], [1500, 900, 4]], ripple: 0.6 }
      noises: [{ levelDb: -11, bandHz: [1200, 5000], decaySeconds: 0.025 }]

  - id: koto
    rootNotes: *high-roots
    sampleSeconds: { 45: 3, 83: 1.6 }
    model:
      type: string
      excitationPosition: 0.07
      excitationCutoffHz: 2600
      excitationOrder: 1.5
      spectralSlope: 1.1
      decaySeconds: { 45: 7, 83: 3 }
      highDecaySeconds: 0.55
      aftersound: 0.3
      promptDecayRatio: 0.2
      body: { highpassHz: 160, resonances: [[560, 260, 7], [1300, 500, 4]], ripple: 0.7 }
      noises: [{ levelDb: -10, bandHz: [700, 3200], decaySeconds: 0.025 }]

  - id: hammered-dulcimer
    rootNotes: *high-roots
    sampleSeconds: 2.4
    loopSeconds: 1
    model:
      type: string
      inharmonicity: 0.00016
      excitationPosition: 0.11
      excitationCutoffHz: 3000
      spectralSlope: 0.45
      decaySeconds: { 45: 26, 83: 12 }
      highDecaySeconds: 3.5
      promptDecayRatio: 0.07
      unisonCents: 4
      attackSeconds: 0.001
      body: { highpassHz: 190, resonances: [[900, 700, 3]], ripple: 0.6 }
      noises: [{ levelDb: -8, bandHz: [350, 1700], decaySeconds: 0.06 }]
