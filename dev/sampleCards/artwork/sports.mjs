const SHIRT =
  'M295 235Q375 295 455 235L590 290L650 415L560 458L520 392V778H230V392L190 458L100 415L160 290Z';
const SLEEVELESS_SHIRT =
  'M300 215Q375 335 450 215L505 230Q495 380 550 425V778H200V425Q255 380 245 230Z';
const SWEATER =
  'M300 235L375 300L450 235L575 285L680 590L598 618L530 440V778H220V440L152 618L70 590L175 285Z';

/**
 * Artwork and statistics for each sport. `emblem` is drawn inside a circle of
 * radius 32. `getStatistics` takes a `form` between 0 and 1.
 */
export const SPORTS = {
  baseball: {
    jerseyPath: SHIRT,
    emblem: 'M-20-24Q-2 0-20 24M20-24Q2 0 20 24',
    getStatistics: form => ({
      G: 110 + form * 48,
      AB: 380 + form * 210,
      H: 95 + form * 85,
      HR: 8 + form * 24,
      RBI: 41 + form * 60,
    }),
  },
  basketball: {
    jerseyPath: SLEEVELESS_SHIRT,
    emblem: 'M-32 0H32M0-32V32M-22-23Q-4 0-22 23M22-23Q4 0 22 23',
    getStatistics: form => ({
      G: 58 + form * 22,
      REB: 240 + form * 310,
      AST: 160 + form * 330,
      STL: 44 + form * 70,
      PTS: 720 + form * 950,
    }),
  },
  football: {
    jerseyPath: SHIRT,
    emblem: 'M-18 18Q-22-22 18-18Q22 22-18 18ZM-7 7L7-7M-7-1L1 7M-1-7L7 1',
    getStatistics: form => ({
      G: 11 + form * 5,
      TGT: 61 + form * 78,
      REC: 38 + form * 55,
      YDS: 470 + form * 760,
      TD: 3 + form * 9,
    }),
  },
  hockey: {
    jerseyPath: SWEATER,
    emblem: 'M-13-20L8 15H20M13-20L-8 15H-20',
    getStatistics: form => ({
      GP: 64 + form * 18,
      G: 14 + form * 24,
      A: 19 + form * 33,
      SOG: 130 + form * 140,
      PIM: 48 - form * 30,
    }),
  },
  soccer: {
    jerseyPath: SHIRT,
    emblem:
      'M0-13L12-4L8 11H-8L-12-4ZM0-13V-32M12-4L30-10M8 11L19 26M-8 11L-19 26M-12-4L-30-10',
    getStatistics: form => ({
      APP: 21 + form * 15,
      MIN: 1480 + form * 1500,
      SHOTS: 34 + form * 60,
      AST: 3 + form * 9,
      GLS: 4 + form * 15,
    }),
  },
};
