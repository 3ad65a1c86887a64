name: Agra
country: IN
center: [27.1767, 78.0081]
timeZone: Asia/Kolkata
currency: INR
airports: [DEL, AGR]
hotMonths: [4, 5, 6]
getAround: taxi
base: { name: Taj Ganj, at: [27.164, 78.045] }
costs: { lunch: 450, dinner: 950, transitRide: 30, taxiKm: 20, room: 4500 }
meals: { lunch: "13:30", dinner: "20:00" }
sights:
  - { name: Taj Mahal, wiki: Taj Mahal, at: [27.1751, 78.0421], area: Taj Ganj, kind: landmark, minutes: 170, hours: "07:00-17:30", closed: [fri], fee: 1300, indoor: false, kids: true, best: morning, note: "Go at opening for the inlaid marble in soft light; the fee includes the tomb chamber." }
  - { name: Agra Fort, wiki: Agra Fort, at: [27.1795, 78.0211], area: Agra Fort, kind: castle, minutes: 120, hours: "07:00-17:30", fee: 650, indoor: false, kids: true, note: "Mughal palaces and the tower where Shah Jahan was held in sight of the Taj." }
  - { name: Itimad-ud-Daulah, wiki: Tomb of I'timād-ud-Daulah, at: [27.1929, 78.031], area: East Bank, kind: landmark, minutes: 55, hours: "07:00-17:30", fee: 310, indoor: false, kids: false, note: "A small marble tomb covered in stone inlay, older than the Taj." }
  - { name: Mehtab Bagh, wiki: Mehtab Bagh, at: [27.1799, 78.042], area: East Bank, kind: garden, minutes: 50, hours: "07:00-17:30", fee: 300, indoor: false, kids: false, best: sunset, note: "A Mughal garden directly across the river from the Taj." }
  - { name: Akbar's Tomb, wiki: Akbar's tomb, at: [27.2206, 77.9505], area: Sikandra, kind: landmark, minutes: 75, hours: "07:00-17:30", fee: 310, indoor: false, kids: true, note: "An inlaid gateway and a tiered tomb on lawns grazed by blackbuck." }
  - { name: Jama Masjid, wiki: "Jama Mosque, Agra", at: [27.1836, 78.0163], area: Old City, kind: worship, minutes: 30, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "Zigzag-striped domes built for Shah Jahan's daughter; avoid prayer times." }
  - { name: Kinari Bazaar, at: [27.187, 78.0155], area: Old City, kind: market, minutes: 60, hours: "11:00-20:00", closed: [tue], fee: 0, indoor: false, kids: false, note: "Tight lanes of wedding trim, with Rawatpara's spice stalls alongside." }
  - { name: Chini ka Rauza, wiki: Chini ka Rauza, at: [27.2009, 78.0343], area: East Bank, kind: ruins, minutes: 25, hours: "07:00-17:30", fee: 0, indoor: false, kids: false, note: "A poet-minister's tomb with remains of Persian glazed tiles." }
  - { name: Taj Nature Walk, at: [27.1715, 78.049], area: Taj Ganj, kind: park, minutes: 55, hours: "07:00-17:30", indoor: false, kids: true, note: "Mounds in scrub woodland give views of the dome, with peacocks about." }
  - { name: Ram Bagh, wiki: "Aram Bagh, Agra", at: [27.2065, 78.0385], area: East Bank, kind: garden, minutes: 35, hours: "07:00-17:30", indoor: false, kids: false, note: "Terraces and water channels of a garden credited to Babur." }
  - { name: Soami Bagh, at: [27.221, 78.009], area: Dayalbagh, kind: worship, minutes: 40, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "A marble shrine carved with fruit and flowers, over a century in the making." }
  - { name: Mariam's Tomb, wiki: Tomb of Mariam-uz-Zamani, at: [27.2153, 77.9427], area: Sikandra, kind: landmark, minutes: 30, hours: "07:00-17:30", indoor: false, kids: false, note: "A Lodi pavilion remade as the tomb of Jahangir's mother." }
  - { name: Roman Catholic Cemetery, at: [27.2065, 78.0055], area: Civil Lines, kind: landmark, minutes: 30, hours: "08:00-17:00", indoor: false, kids: false, note: "A Dutch officer's tomb here copies the Taj in red sandstone." }
  - { name: Gurudwara Guru ka Tal, at: [27.215, 77.969], area: Sikandra, kind: worship, minutes: 35, fee: 0, indoor: false, kids: false, note: "A Sikh temple by a Mughal reservoir; cover your head and share the free meal." }
  - { name: Sadar Bazaar, at: [27.159, 78.011], area: Cantonment, kind: market, minutes: 50, hours: "11:00-21:00", closed: [tue], fee: 0, indoor: false, kids: false, best: evening, note: "Leather shoes, petha sweets and a lane of chaat stalls." }
  - { name: Agra Bear Rescue Facility, at: [27.2359, 77.852], area: Keetham, kind: zoo, minutes: 110, hours: "10:00-16:00", indoor: false, kids: true, note: "Sloth bears rescued from street shows, on a tour booked in advance." }
foodAreas:
  - { name: Taj Ganj, at: [27.1685, 78.0425], note: "Simple rooftop kitchens with a view of the dome." }
  - { name: Fatehabad Road, at: [27.159, 78.045], note: "Mughlai curries and tandoor dishes." }
  - { name: Sadar Bazaar, at: [27.159, 78.011], note: "Potato tikki, dosa and kulfi." }
  - { name: Kinari Bazaar, at: [27.187, 78.0155], only: lunch, note: "Bedai with spiced potato, and jalebi." }
  - { name: Sikandra, at: [27.215, 77.955], note: "Highway dhabas serving dal and parathas." }
dayTrips:
  - { name: Fatehpur Sikri, wiki: Fatehpur Sikri, at: [27.0945, 77.6679], mode: car, travelMinutes: 65, minutes: 200, fare: 1300, fee: 610, closed: [], note: "Akbar's short-lived sandstone capital and its towering mosque gate." }
  - { name: Keoladeo National Park, wiki: Keoladeo National Park, at: [27.17, 77.52], mode: car, travelMinutes: 85, minutes: 240, fare: 1700, closed: [], note: "Storks and cranes by cycle rickshaw, best from November to February." }
  - { name: Mathura and Vrindavan, wiki: Vrindavan, at: [27.58, 77.7], mode: car, travelMinutes: 90, minutes: 300, fare: 1700, fee: 0, closed: [], note: "Krishna's temples and ghats; shrines shut in the early afternoon." }
tips:
  - "The Taj Mahal is closed every Friday."
  - "Buy tickets on the Archaeological Survey's site and bring your passport."
  - "Food, tripods and large bags are not allowed into the Taj."
  - "Fog often hides the Taj until late morning in December and January."
  - "Tell drivers you want no shop stops, as they earn commission at marble showrooms."
  - "The Gatimaan Express from Delhi takes about 100 minutes and does not run on Friday."
