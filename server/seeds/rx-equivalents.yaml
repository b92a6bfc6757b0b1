# Rx values as gyms state them in each unit system: [imperial, metric].
# A benchmark may use either side. The first pair that contains its value applies.

# Barbells, dumbbells, plates, medicine balls and vests
- [14 lb, 6 kg]
- [20 lb, 9 kg]
- [25 lb, 11 kg]
- [35 lb, 15 kg]
- [45 lb, 20 kg]
- [50 lb, 22.5 kg]
- [55 lb, 25 kg]
- [65 lb, 29 kg]
- [75 lb, 34 kg]
- [85 lb, 38 kg]
- [95 lb, 43 kg]
- [100 lb, 45 kg]
- [105 lb, 48 kg]
- [115 lb, 52 kg]
- [125 lb, 56 kg]
- [135 lb, 61 kg]
- [155 lb, 70 kg]
- [165 lb, 75 kg]
- [175 lb, 79 kg]
- [185 lb, 83 kg]
- [205 lb, 93 kg]
- [225 lb, 102 kg]
- [245 lb, 111 kg]
- [250 lb, 113 kg]
- [275 lb, 125 kg]
- [315 lb, 143 kg]

# Kettlebells are cast in kg, and benchmarks state them so
- [26 lb, 12 kg]
- [35 lb, 16 kg]
- [53 lb, 24 kg]
- [70 lb, 32 kg]

# Boxes and wall-ball targets
- [20 in, 51 cm]
- [24 in, 61 cm]
- [30 in, 76 cm]
- [9 ft, 2.7 m]
- [10 ft, 3 m]
