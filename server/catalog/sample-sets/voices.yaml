# The resonances are the formants of each vowel, widened because no two singers agree on them.
sampleSets:
  - id: choir-aah
    rootNotes: &choir-roots [41, 46, 51, 55, 59, 63, 67, 71, 75, 80]
    sampleSeconds: 3
    loopSeconds: 2.3
    model: &choir
      type: sustained
      spectralSlope: 1.25
      sourceCutoffHz: 3600
      playerCount: 7
      harmonicsDb: [-6]
      attackSeconds: 0.16
      onsetCents: -12
      vibratoHz: 5.3
      vibratoCents: 14
      jitterCents: 6
      shimmer: 0.06
      airDb: -31
      airBandHz: [500, 6000]
      body:
        highpassHz: 100
        lowpassHz: 4200
        resonances:
          [
            [720, 240, 15],
            [1130, 240, 13],
            [1950, 800, -13],
            [2850, 500, 15],
            [3600, 500, 8],
            [5000, 1200, -12],
          ]

  - id: choir-ooh
    rootNotes: *choir-roots
    sampleSeconds: 3
    loopSeconds: 2.3
    model:
      <<: *choir
      playerCount: 5
      spectralSlope: 1.6
      vibratoCents: 9
      jitterCents: 4.5
      airDb: -35
      body:
        highpassHz: 100
        lowpassHz: 3200
        resonances: [[340, 180, 12], [760, 220, 9], [1600, 1100, -17], [2650, 400, 7]]

  - id: basses-oh
    rootNotes: [36, 41, 46, 51, 56, 61, 67]
    sampleSeconds: 2.8
    loopSeconds: 2.1
    model:
      <<: *choir
      playerCount: 4
      spectralSlope: 1
      vibratoCents: 5
      airDb: -38
      body:
        highpassHz: 70
        lowpassHz: 3200
        resonances:
          [
            [410, 150, 15],
            [760, 170, 13],
            [1550, 900, -16],
            [2450, 300, 15],
            [2850, 300, 9],
            [4200, 1500, -14],
          ]

  - id: soprano
    rootNotes: [57, 61, 65, 69, 73, 77, 82]
    sampleSeconds: 2.1
    loopSeconds: 1.4
    model:
      <<: *choir
      playerCount: 1
      harmonicsDb: []
      spectralSlope: 1.7
      attackSeconds: 0.09
      onsetCents: -30
      vibratoHz: 5.7
      vibratoCents: 19
      tremoloDepth: 0.08
      jitterCents: 3
      shimmer: 0.03
      airDb: -36
      body:
        highpassHz: 220
        lowpassHz: 4800
        resonances:
          [[820, 220, 14], [1200, 200, 11], [2100, 800, -12], [3000, 350, 16], [3950, 400, 12]]
