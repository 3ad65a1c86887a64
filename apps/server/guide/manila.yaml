name: Manila
aliases: [Maynila, Metro Manila]
country: PH
center: [14.5995, 120.9842]
timeZone: Asia/Manila
currency: PHP
airports: [MNL]
getAround: taxi
base: { name: Ermita, at: [14.579, 120.982] }
costs: { lunch: 350, dinner: 900, transitRide: 25, taxiKm: 25, room: 4000 }
meals: { lunch: "12:00", dinner: "19:00" }
sights:
  - { name: Fort Santiago, wiki: Fort Santiago, at: [14.5945, 120.97], area: Intramuros, kind: castle, minutes: 80, hours: "08:00-19:00", fee: 75, indoor: false, kids: true, note: "The Spanish citadel where José Rizal spent his last night." }
  - { name: San Agustin Church, wiki: San Agustin Church (Manila), at: [14.5889, 120.9753], area: Intramuros, kind: worship, minutes: 80, hours: "08:00-17:00", fee: 200, indoor: true, kids: false, note: "A stone church of 1607 with a painted vault; the ticket is for its cloister museum." }
  - { name: National Museum of Fine Arts, wiki: National Museum of Fine Arts (Manila), at: [14.5869, 120.9812], area: Rizal Park, kind: gallery, minutes: 100, hours: "09:00-18:00", fee: 0, indoor: true, kids: false, note: "Juan Luna's huge Spoliarium opens the national painting collection." }
  - { name: Rizal Park, wiki: Rizal Park, at: [14.5826, 120.9787], area: Rizal Park, kind: park, minutes: 50, hours: "05:00-22:00", fee: 0, indoor: false, kids: true, note: "Sentries guard the national hero's tomb near the place of his execution." }
  - { name: National Museum of Natural History, wiki: National Museum of Natural History (Manila), at: [14.5836, 120.9822], area: Rizal Park, kind: museum, minutes: 90, hours: "09:00-18:00", fee: 0, indoor: true, kids: true, note: "Island wildlife around a steel tree that holds up the dome." }
  - { name: Binondo, wiki: Binondo, at: [14.6003, 120.9746], area: Binondo, kind: neighbourhood, minutes: 100, hours: "08:00-18:00", fee: 0, indoor: false, kids: false, note: "A Chinatown founded in 1594; graze along Ongpin Street from the church." }
  - { name: Manila Cathedral, wiki: Manila Cathedral, at: [14.5915, 120.9736], area: Intramuros, kind: worship, minutes: 25, hours: "08:00-17:00", fee: 0, indoor: true, kids: false, note: "Rebuilt in the 1950s, with bronze doors that recount its earlier ruin." }
  - { name: Casa Manila, wiki: Casa Manila, at: [14.5896, 120.9752], area: Intramuros, kind: museum, minutes: 40, hours: "09:00-18:00", closed: [mon], fee: 75, indoor: true, kids: false, note: "A re-created merchant's house with shell windows and a courtyard." }
  - { name: National Museum of Anthropology, wiki: National Museum of Anthropology (Manila), at: [14.5853, 120.981], area: Rizal Park, kind: museum, minutes: 75, hours: "09:00-18:00", fee: 0, indoor: true, kids: true, note: "The Manunggul burial jar, weaving and finds from a sunken galleon." }
  - { name: Ayala Museum, wiki: Ayala Museum, at: [14.5536, 121.0232], area: Makati, kind: museum, minutes: 95, hours: "10:00-18:00", closed: [mon], indoor: true, kids: true, note: "Pre-colonial gold and sixty carved dioramas of Philippine history." }
  - { name: Baluarte de San Diego, wiki: Baluarte de San Diego, at: [14.5855, 120.9757], area: Intramuros, kind: ruins, minutes: 35, hours: "08:00-17:00", fee: 75, indoor: false, kids: false, note: "Round foundations of the first stone fort, with access to the city wall." }
  - { name: Quiapo Church, wiki: Quiapo Church, at: [14.5988, 120.9837], area: Binondo, kind: worship, minutes: 35, hours: "06:00-19:00", fee: 0, indoor: false, kids: false, note: "Home of the Black Nazarene, ringed by herb stalls and packed on Fridays." }
  - { name: American Cemetery, wiki: Manila American Cemetery, at: [14.541, 121.05], area: Bonifacio Global City, kind: landmark, minutes: 55, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "About 17,000 war graves and mosaic maps of the Pacific campaign." }
  - { name: Bonifacio High Street, wiki: Bonifacio High Street, at: [14.5508, 121.051], area: Bonifacio Global City, kind: street, minutes: 65, fee: 0, indoor: false, kids: true, best: evening, note: "A car-free strip of lawns and shops, with murals in the blocks around it." }
  - { name: Manila Baywalk, wiki: Baywalk, at: [14.57, 120.9825], area: Malate, kind: street, minutes: 40, fee: 0, indoor: false, kids: false, best: sunset, note: "The sunset over the bay; the water is not fit for swimming." }
  - { name: Paco Park, wiki: Paco Park, at: [14.5812, 120.9886], area: Malate, kind: garden, minutes: 30, hours: "08:00-17:00", indoor: false, kids: false, note: "A circular Spanish cemetery turned into a garden." }
  - { name: The Mind Museum, wiki: The Mind Museum, at: [14.5522, 121.0455], area: Bonifacio Global City, kind: museum, minutes: 130, hours: "09:00-18:00", closed: [mon], indoor: true, kids: true, note: "Hands-on science from atoms to a T. rex cast." }
foodAreas:
  - { name: Binondo, at: [14.6005, 120.976], note: "Fresh lumpia, dumplings and hopia pastries." }
  - { name: Intramuros, at: [14.5897, 120.975], note: "Adobo and Spanish-Filipino dishes in courtyards." }
  - { name: Malate, at: [14.5695, 120.9865], note: "Chicken barbecue, sinigang and halo-halo." }
  - { name: Greenbelt, at: [14.5525, 121.0215], note: "Filipino restaurants around a garden." }
  - { name: Poblacion, at: [14.565, 121.031], only: dinner, note: "Small kitchens and rooftop bars." }
  - { name: Bonifacio Global City, at: [14.5508, 121.051], note: "Sisig, grills and modern Filipino cooking." }
dayTrips:
  - { name: Tagaytay, wiki: Tagaytay, at: [14.1, 120.94], mode: bus, travelMinutes: 120, minutes: 270, fare: 350, closed: [], note: "A cool ridge above Taal volcano, known for beef-marrow soup." }
  - { name: Pinto Art Museum, wiki: Pintô Art Museum, at: [14.5812, 121.164], mode: car, travelMinutes: 75, minutes: 180, fare: 800, closed: [mon], note: "Contemporary Filipino art in white hillside pavilions at Antipolo." }
  - { name: Pagsanjan Falls, wiki: Pagsanjan Falls, at: [14.262, 121.5], mode: car, travelMinutes: 150, minutes: 210, fare: 2500, fee: 1500, closed: [], note: "Boatmen haul canoes up a gorge to the falls; trips stop after heavy rain." }
tips:
  - "Register on the free eTravel site within 72 hours before you arrive."
  - "Book cars through Grab, and allow an hour between Intramuros and Makati at peak times."
  - "Check your airport terminal, as they are far apart and linked only by road."
  - "Keep phones and bags in front of you in Quiapo and on trains."
  - "Agree whether a horse-cart or pedicab price is per person and per half hour."
  - "Typhoons and street floods are most likely from July to October."
