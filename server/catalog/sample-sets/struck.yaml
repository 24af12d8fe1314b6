# A mode is [frequency ratio, level in dB, relative decay time].
sampleSets:
  - id: vibraphone
    rootNotes: &bar-roots [48, 54, 60, 66, 72, 78, 84, 90]
    velocitySplits: [84]
    sampleSeconds: { 48: 1.8, 90: 1.1 }
    loopSeconds: 0.3
    model:
      type: modal
      modes: [[1, 0, 1], [4, -6, 0.14], [10.05, -13, 0.035], [17.9, -22, 0.015]]
      decaySeconds: { 48: 22, 90: 9 }
      malletCutoffHz: { 48: 1500, 90: 3400 }
      noises: [{ levelDb: -21, bandHz: [200, 1200], decaySeconds: 0.04 }]

  - id: marimba
    rootNotes: [38, 45, 51, 57, 63, 69, 75, 82, 90]
    velocitySplits: [84]
    sampleSeconds: { 38: 2.2, 63: 1.3, 90: 0.5 }
    model:
      type: modal
      modes: [[1, 0, 1], [3.98, -4, 0.26], [9.7, -9, 0.1], [16.8, -18, 0.05]]
      decaySeconds: { 38: 2.8, 63: 1.5, 90: 0.5 }
      malletCutoffHz: { 38: 700, 90: 2800 }
      attackSeconds: 0.0025
      noises: [{ levelDb: -12, bandHz: [200, 1100], decaySeconds: 0.05 }]

  - id: xylophone
    rootNotes: &high-bar-roots [55, 62, 68, 74, 80, 86, 92, 99]
    sampleSeconds: { 55: 1, 99: 0.4 }
    model:
      type: modal
      modes: [[1, 0, 1], [3, -1, 0.45], [6.2, -6, 0.2], [9.9, -12, 0.1]]
      decaySeconds: { 55: 1.1, 99: 0.4 }
      malletCutoffHz: 5000
      attackSeconds: 0.0008
      noises: [{ levelDb: -4, bandHz: [900, 4200], decaySeconds: 0.025 }]

  - id: glockenspiel
    rootNotes: *high-bar-roots
    sampleSeconds: 1.8
    loopSeconds: 0.3
    model:
      type: modal
      # The modes of a uniform bar with free ends.
      modes:
        [[1, 0, 1], [2.756, -7, 0.22], [5.404, -7, 0.1], [8.933, -12, 0.05], [13.34, -17, 0.03]]
      decaySeconds: { 55: 13, 99: 6 }
      malletCutoffHz: 9000
      attackSeconds: 0.0006
      noises: [{ levelDb: -12, bandHz: [3000, 10000], decaySeconds: 0.015 }]

  - id: celesta
    rootNotes: *high-bar-roots
    sampleSeconds: 1.5
    loopSeconds: 0.3
    model:
      type: modal
      modes: [[1, 0, 1], [2, -24, 0.5], [2.756, -19, 0.1], [5.404, -20, 0.05], [8.933, -26, 0.03]]
      decaySeconds: { 55: 7, 99: 3.5 }
      malletCutoffHz: 3600
      attackSeconds: 0.003
      noises: [{ levelDb: -13, bandHz: [130, 600], decaySeconds: 0.1 }]

  - id: music-box
    rootNotes: *high-bar-roots
    sampleSeconds: { 55: 2.8, 99: 1.6 }
    model:
      type: modal
      # The modes of a tooth that is clamped at one end.
      modes: [[1, 0, 1], [2, -19, 0.6], [6.267, -3, 0.35], [17.55, -9, 0.12]]
      decaySeconds: { 55: 4.5, 99: 2 }
      malletCutoffHz: 9000
      beatHz: 1.3
      attackSeconds: 0.0006
      noises: [{ levelDb: -10, bandHz: [2200, 8000], decaySeconds: 0.02 }]

  - id: kalimba
    rootNotes: *bar-roots
    sampleSeconds: { 48: 2.2, 90: 1 }
    model:
      type: modal
      modes: [[1, 0, 1], [2, -27, 0.4], [5.7, -9, 0.09], [15.6, -16, 0.04]]
      decaySeconds: { 48: 3, 90: 1.2 }
      malletCutoffHz: 4500
      noises:
        - { levelDb: -9, bandHz: [170, 420], decaySeconds: 0.11 }
        - { levelDb: -27, bandHz: [3000, 7000], decaySeconds: 0.3 }

  - id: steel-pan
    rootNotes: *bar-roots
    velocitySplits: [84]
    sampleSeconds: { 48: 2.2, 90: 1.1 }
    model:
      type: modal
      modes:
        [
          [1, 0, 1],
          [2.003, 0, 0.8],
          [3.01, -7, 0.55],
          [4.01, -9, 0.45],
          [5.04, -19, 0.3],
          [6.03, -20, 0.25],
        ]
      decaySeconds: { 48: 2.8, 90: 1.2 }
      malletCutoffHz: { 48: 900, 90: 3600 }
      beatHz: 2.2
      denseModes: { count: 24, ratios: [2.3, 11], levelDb: -21, bloomSeconds: 0.03 }
      attackSeconds: 0.005
      noises: [{ levelDb: -15, bandHz: [200, 1200], decaySeconds: 0.05 }]

  - id: handpan
    rootNotes: [45, 50, 55, 60, 65, 71, 78]
    sampleSeconds: 3
    model:
      type: modal
      modes:
        [
          [1, 0, 1],
          [2, -5, 0.9],
          [2.995, -10, 0.75],
          [4.02, -27, 0.3],
          [5.3, -28, 0.12],
          [6.9, -31, 0.08],
        ]
      decaySeconds: { 45: 5.5, 78: 3.6 }
      malletCutoffHz: 1500
      beatHz: 0.6
      attackSeconds: 0.004
      noises:
        - { levelDb: -10, bandHz: [70, 130], decaySeconds: 0.3 }
        - { levelDb: -18, bandHz: [400, 2000], decaySeconds: 0.03 }

  - id: tubular-bells
    rootNotes: &bell-roots [48, 55, 61, 67, 73, 80]
    sampleSeconds: 3
    loopSeconds: 1.2
    model:
      type: modal
      # The ear hears the played note an octave below the modes near 2, 3 and 4.
      modes:
        [
          [0.62, -20, 1],
          [1.22, -11, 1],
          [2, 0, 0.9],
          [2.97, 0, 0.6],
          [4.12, -2, 0.35],
          [5.42, -7, 0.2],
          [6.86, -10, 0.12],
          [8.42, -15, 0.07],
          [10.1, -19, 0.05],
        ]
      decaySeconds: 18
      malletCutoffHz: 3600
      beatHz: 0.7
      noises: [{ levelDb: -12, bandHz: [800, 4000], decaySeconds: 0.03 }]

  - id: church-bell
    rootNotes: *bell-roots
    sampleSeconds: 3
    loopSeconds: 1.2
    model:
      type: modal
      # Hum, prime, tierce, quint, nominal, then the upper partials.
      modes:
        [
          [0.5, -5, 1],
          [1, -3, 0.5],
          [1.19, -1, 0.4],
          [1.5, -14, 0.2],
          [2, 0, 0.25],
          [2.51, -12, 0.1],
          [2.66, -13, 0.1],
          [3.01, -4, 0.12],
          [4.17, -7, 0.08],
          [5.43, -11, 0.05],
          [6.8, -15, 0.035],
          [8.2, -19, 0.025],
        ]
      decaySeconds: { 48: 36, 80: 16 }
      malletCutoffHz: 3200
      beatHz: 1.1
      noises: [{ levelDb: -9, bandHz: [600, 3500], decaySeconds: 0.05 }]

  - id: gamelan
    rootNotes: *bar-roots
    sampleSeconds: 2.2
    loopSeconds: 0.9
    model:
      type: modal
      modes: [[1, 0, 1], [2.68, -5, 0.25], [4.81, -9, 0.13], [5.2, -11, 0.1], [7.9, -16, 0.05]]
      decaySeconds: { 48: 13, 90: 7 }
      malletCutoffHz: 3400
      # Instruments are tuned in pairs, so that they shimmer.
      beatHz: 5.5
      attackSeconds: 0.001
      noises: [{ levelDb: -9, bandHz: [600, 2400], decaySeconds: 0.025 }]

  - id: singing-bowl
    rootNotes: *bell-roots
    sampleSeconds: 3
    loopSeconds: 1.5
    model:
      type: modal
      modes: [[1, 0, 1], [2.83, -5, 0.7], [5.3, -12, 0.35], [8.35, -19, 0.15], [11.9, -27, 0.08]]
      decaySeconds: 45
      malletCutoffHz: 1800
      beatHz: 1.6
      attackSeconds: 0.006

  - id: timpani
    rootNotes: [36, 41, 46, 51, 57]
    velocitySplits: [84]
    sampleSeconds: 3
    model:
      type: modal
      # The kettle's air pulls the membrane's modes towards 2:3:4:5. The others thud and die.
      modes:
        [
          [0.83, -1, 0.07],
          [1, 0, 0.8],
          [1.5, -2, 1],
          [1.68, -5, 0.09],
          [1.98, -6, 0.9],
          [2.44, -11, 0.7],
          [2.89, -16, 0.55],
          [3.33, -21, 0.4],
        ]
      decaySeconds: { 36: 4.5, 57: 2.8 }
      malletCutoffHz: 480
      beatHz: 0.7
      attackSeconds: 0.003
      noises:
        - { levelDb: -5, bandHz: [70, 420], decaySeconds: 0.35 }
        - { levelDb: -19, bandHz: [400, 1500], decaySeconds: 0.09 }

  - id: tam-tam
    rootNotes: [43, 55, 67]
    sampleSeconds: 3
    loopSeconds: 1.6
    model:
      type: modal
      modes: [[0.5, -3, 1], [0.79, 0, 1], [1.13, -3, 0.8], [1.52, -5, 0.7], [1.87, -6, 0.6]]
      decaySeconds: 24
      malletCutoffHz: 500
      beatHz: 0.9
      denseModes: { count: 420, ratios: [1.2, 42], levelDb: 5, bloomSeconds: 0.7 }
      attackSeconds: 0.008
      noises: [{ levelDb: -9, bandHz: [50, 260], decaySeconds: 0.25 }]
