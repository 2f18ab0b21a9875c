@font-face {
  font-family: 'Advent Pro';
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/advent-pro/600SemiBold/AdventPro_600SemiBold.ttf');
}

:root {
  --brand: #512da8;
  --brand-end: #1976d2;
  --brand-wash: #512da814;
  --page: #f0f2f5;
  --surface: #fff;
  --field: #f0f0f4;
  --panel: #f7f6fa;
  --hairline: #e2e2e6;
  --scrim: #00000080;
  --text: #222;
  --secondary: #666;
  --good: #256b29;
  --good-wash: #e8f5e9;
  --warning: #7a4100;
  --warning-wash: #fff3e0;
  --bad: #c62828;
  --bad-wash: #fdeeee;
  --small-corner: 8px;
  --corner: 14px;
  --large-corner: 20px;
  --pill: 999px;
  --lift: 0 2px 4px #0000001f;
}
