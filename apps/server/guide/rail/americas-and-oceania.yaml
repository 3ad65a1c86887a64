# Model-labelled. Each line is a through train: its stops, with the usual minutes between them.
# `hourly` runs at least every hour, `regular` about every two or three, and `sparse` a few times a day at most.
hourly:
  - Boston 38 Providence 100 New Haven 102 New York 82 Philadelphia 68 Baltimore 40 Washington
  - Philadelphia 105 Harrisburg
  - New York 150 Albany
  - Los Angeles 42 Anaheim 135 San Diego
  - San Francisco 45 Palo Alto 25 San Jose
  - San Francisco 15 Oakland 12 Berkeley
  - Oakland 8 Berkeley 105 Sacramento
  - Miami 35 Fort Lauderdale 42 West Palm Beach 130 Orlando
regular:
  - Boston 150 Portland ME
  - Washington 140 Richmond
  - Chicago 90 Milwaukee
  - Chicago 195 Springfield IL 105 St. Louis
  - Los Angeles 165 Santa Barbara
  - Seattle 45 Tacoma 160 Portland OR
  - Toronto 150 Kingston ON 165 Montreal
  - Toronto 150 Kingston ON 125 Ottawa
  - Ottawa 120 Montreal 205 Quebec City
  - Toronto 135 London ON 115 Windsor ON
  - Toronto 125 Niagara Falls ON
  - Sydney 120 Katoomba
  - Sydney 160 Newcastle NSW
  - Sydney 90 Wollongong
  - Melbourne 62 Geelong
  - Melbourne 85 Ballarat
  - Brisbane 75 Gold Coast
  - Perth WA 30 Fremantle
  - Ollantaytambo 95 Aguas Calientes
sparse:
  - Cusco 135 Ollantaytambo 95 Aguas Calientes
  - New York 150 Albany 310 Buffalo
  - Philadelphia 110 Harrisburg 330 Pittsburgh
  - Washington 140 Richmond 215 Raleigh 195 Charlotte
  - Chicago 265 Ann Arbor 60 Detroit
  - Seattle 240 Vancouver
  - Sydney 250 Canberra
  - Sydney 655 Melbourne
