name: Warsaw
aliases: [Warszawa]
country: PL
center: [52.237, 21.015]
timeZone: Europe/Warsaw
currency: PLN
airports: [WAW, WMI]
getAround: transit
base: { name: Śródmieście, at: [52.235, 21.016] }
costs: { lunch: 55, dinner: 110, transitRide: 4.4, taxiKm: 3.5, room: 450 }
meals: { lunch: "13:30", dinner: "19:00" }
sights:
  - { name: Old Town, wiki: Warsaw Old Town, at: [52.2497, 21.0122], area: Old Town, kind: neighbourhood, minutes: 75, fee: 0, indoor: false, kids: true, note: "Rebuilt from rubble after 1944, from the mermaid's square to the Barbican." }
  - { name: Royal Castle, wiki: "Royal Castle, Warsaw", at: [52.2478, 21.0148], area: Old Town, kind: palace, minutes: 100, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "Two Rembrandts and the Bellotto views used to rebuild the city." }
  - { name: Łazienki Park, wiki: Łazienki Park, at: [52.215, 21.034], area: Łazienki, kind: park, minutes: 120, hours: "06:00-20:00", fee: 0, indoor: false, kids: true, note: "Peacocks, red squirrels and a palace on the lake." }
  - { name: POLIN Museum, wiki: POLIN Museum of the History of Polish Jews, at: [52.2495, 20.9932], area: Muranów, kind: museum, minutes: 160, hours: "10:00-18:00", closed: [tue], fee: 45, indoor: true, kids: false, note: "A thousand years of Jewish life, with a painted synagogue roof." }
  - { name: Warsaw Rising Museum, wiki: Warsaw Rising Museum, at: [52.2323, 20.9809], area: Wola, kind: museum, minutes: 130, hours: "10:00-18:00", closed: [tue], fee: 35, indoor: true, kids: false, note: "The 63 days of 1944, with a replica sewer and film of the ruins." }
  - { name: Palace of Culture and Science, wiki: Palace of Culture and Science, at: [52.2318, 21.006], area: Śródmieście, kind: viewpoint, minutes: 50, hours: "10:00-20:00", fee: 30, indoor: false, kids: true, note: "Stalin's gift has an open terrace on the 30th floor." }
  - { name: Krakowskie Przedmieście, wiki: Krakowskie Przedmieście, at: [52.242, 21.0155], area: Royal Route, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, note: "Palaces, musical benches and the church that holds Chopin's heart." }
  - { name: Wilanów Palace, wiki: Wilanów Palace, at: [52.1651, 21.0905], area: Wilanów, kind: palace, minutes: 130, hours: "10:00-16:00", closed: [tue], indoor: false, kids: false, note: "King Jan III's baroque villa and parterres, which survived the war." }
  - { name: Copernicus Science Centre, wiki: Copernicus Science Centre, at: [52.2419, 21.0286], area: Powiśle, kind: museum, minutes: 170, hours: "09:00-18:00", indoor: true, kids: true, note: "Hundreds of experiments by the river; book a slot." }
  - { name: Chopin Museum, wiki: Fryderyk Chopin Museum, at: [52.2366, 21.023], area: Royal Route, kind: museum, minutes: 65, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "His last piano, manuscripts and listening booths." }
  - { name: University Library Garden, wiki: Warsaw University Library, at: [52.2425, 21.0248], area: Powiśle, kind: garden, minutes: 35, hours: "08:00-18:00", fee: 0, indoor: false, kids: true, months: [4, 5, 6, 7, 8, 9, 10], note: "Paths and bridges climb over the planted library roof." }
  - { name: National Museum, wiki: National Museum in Warsaw, at: [52.2317, 21.0247], area: Śródmieście, kind: gallery, minutes: 110, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Nubian frescoes from Faras and Matejko's Battle of Grunwald." }
  - { name: Saxon Garden, wiki: Saxon Garden, at: [52.2407, 21.0085], area: Royal Route, kind: park, minutes: 30, fee: 0, indoor: false, kids: true, note: "The guard changes hourly at the Tomb of the Unknown Soldier." }
  - { name: Praga, at: [52.2535, 21.04], area: Praga, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: false, note: "Pre-war tenements and courtyard shrines along Ząbkowska." }
  - { name: Vistula Boulevards, at: [52.24, 21.032], area: Powiśle, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, best: sunset, note: "Stepped embankment with summer bars, facing a wild bank." }
  - { name: Jewish Cemetery, wiki: "Jewish Cemetery, Warsaw", at: [52.2455, 20.9755], area: Muranów, kind: landmark, minutes: 55, hours: "10:00-13:00", closed: [sat], indoor: false, kids: false, note: "Some 200,000 graves among trees on Okopowa Street." }
foodAreas:
  - { name: the Old Town, at: [52.25, 21.011], note: "Pierogi and duck with apples." }
  - { name: the Nowy Świat area, at: [52.233, 21.02], note: "Milk bars, doughnuts and Foksal's terraces." }
  - { name: Powiśle, at: [52.2395, 21.028], note: "A food hall in a former power station." }
  - { name: the Koszyki quarter, at: [52.2222, 21.011], note: "A restored market hall and vegan kitchens." }
  - { name: Wola, at: [52.2335, 20.989], note: "Food courts in old brewery and factory yards." }
  - { name: Praga, at: [52.254, 21.042], note: "Dumplings and bars by the Koneser vodka works." }
dayTrips:
  - { name: Żelazowa Wola, wiki: Birthplace of Frédéric Chopin, at: [52.257, 20.311], mode: car, travelMinutes: 65, minutes: 150, fare: 80, closed: [mon], note: "Chopin's birthplace and park, with summer weekend recitals." }
  - { name: Łódź, wiki: Łódź, at: [51.768, 19.457], mode: rail, travelMinutes: 85, minutes: 330, fare: 80, fee: 0, closed: [], note: "Mill owners' palaces, murals and long Piotrkowska Street." }
tips:
  - "Free Chopin concerts are held in Łazienki on Sundays from mid-May to September."
  - "Transit tickets are sold by time and must be validated."
  - "Chopin Airport is 20 minutes by train; Modlin is an hour away."
  - "Most shops close on Sunday."
  - "Most museums have one free day a week, each a different one."
  - "The city stops for a minute at 17:00 on 1 August to mark the Rising."
