name: Dubrovnik
country: HR
center: [42.641, 18.109]
timeZone: Europe/Zagreb
currency: EUR
airports: [DBV]
getAround: transit
base: { name: Old Town, at: [42.6413, 18.109] }
costs: { lunch: 24, dinner: 45, transitRide: 2.5, taxiKm: 2, room: 190 }
meals: { lunch: "13:00", dinner: "20:00" }
sights:
  - { name: City Walls, wiki: Walls of Dubrovnik, at: [42.6418, 18.1072], area: Old Town, kind: castle, minutes: 120, hours: "09:00-15:00", fee: 40, indoor: false, kids: true, best: morning, note: "A shadeless two-kilometre circuit above roofs and sea, with many steps." }
  - { name: Stradun, wiki: "Stradun (street)", at: [42.6414, 18.1088], area: Old Town, kind: street, minutes: 35, fee: 0, indoor: false, kids: true, note: "Polished limestone from Onofrio's Fountain to the bell tower." }
  - { name: Mount Srđ, wiki: Srđ, at: [42.6497, 18.1108], area: Srđ, kind: viewpoint, minutes: 90, indoor: false, kids: true, best: sunset, note: "Ride the seasonal cable car or hike the zigzag for the town from above." }
  - { name: Lokrum, wiki: Lokrum, at: [42.628, 18.12], area: Lokrum, kind: nature, minutes: 210, hours: "10:00-17:00", fee: 30, indoor: false, kids: true, months: [4, 5, 6, 7, 8, 9, 10], ferry: true, note: "Peacocks, monastery gardens and a salt pool, by boat from the Old Port." }
  - { name: Rector's Palace, wiki: "Rector's Palace, Dubrovnik", at: [42.6403, 18.1108], area: Old Town, kind: palace, minutes: 50, hours: "09:00-16:00", indoor: true, kids: false, note: "The republic's ruler lived here for his one-month term." }
  - { name: Fort Lovrijenac, wiki: Lovrijenac, at: [42.6407, 18.1043], area: Pile, kind: castle, minutes: 40, hours: "09:00-15:00", ticketWith: City Walls, indoor: false, kids: true, note: "A fort on its own rock, looking back at the sea walls." }
  - { name: Franciscan Monastery, wiki: "Franciscan Church and Monastery (Dubrovnik)", at: [42.6418, 18.1077], area: Old Town, kind: worship, minutes: 35, hours: "09:00-14:00", indoor: true, kids: false, note: "Romanesque cloister and a pharmacy working since 1317." }
  - { name: Dubrovnik Cathedral, wiki: Dubrovnik Cathedral, at: [42.6399, 18.1104], area: Old Town, kind: worship, minutes: 25, indoor: true, kids: false, note: "A Titian altarpiece and St Blaise's relics in gold." }
  - { name: Banje Beach, at: [42.6415, 18.1155], area: Ploče, kind: beach, minutes: 110, fee: 0, indoor: false, kids: true, months: [5, 6, 7, 8, 9, 10], note: "Pebbles and clear water facing the old harbour." }
  - { name: Old Port, at: [42.6408, 18.112], area: Old Town, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: true, note: "Walk around St John's Fort to the benches on the breakwater." }
  - { name: Dominican Monastery, wiki: "Dominican Monastery (Dubrovnik)", at: [42.6418, 18.1112], area: Old Town, kind: worship, minutes: 35, hours: "09:00-17:00", indoor: true, kids: false, note: "A Gothic cloister and paintings showing the town before the 1667 quake." }
  - { name: Sponza Palace, wiki: Sponza Palace, at: [42.6411, 18.1106], area: Old Town, kind: palace, minutes: 20, indoor: true, kids: false, note: "The customs house has a memorial room for the 1991 siege." }
  - { name: Jesuit Stairs, at: [42.6397, 18.1095], area: Old Town, kind: landmark, minutes: 20, fee: 0, indoor: false, kids: false, note: "Baroque steps rise from the market square to frescoed St Ignatius." }
  - { name: War Photo Limited, at: [42.6417, 18.1088], area: Old Town, kind: gallery, minutes: 50, hours: "10:00-16:00", indoor: true, kids: false, months: [4, 5, 6, 7, 8, 9, 10], note: "Photojournalism from the Yugoslav wars and later conflicts." }
  - { name: Red History Museum, at: [42.6597, 18.086], area: Gruž, kind: museum, minutes: 70, indoor: true, kids: false, months: [4, 5, 6, 7, 8, 9, 10], note: "Everyday socialist Yugoslavia in a former factory." }
  - { name: Lapad Bay, at: [42.6555, 18.07], area: Lapad, kind: beach, minutes: 110, fee: 0, indoor: false, kids: true, best: sunset, note: "A family beach and a pine-shaded coastal path." }
foodAreas:
  - { name: the Old Town, at: [42.6403, 18.109], note: "Black risotto and oysters in the lanes south of Stradun." }
  - { name: Pile, at: [42.642, 18.105], note: "Terraces between the gate and the fort." }
  - { name: Ploče, at: [42.6425, 18.114], note: "Fish with a view of the harbour." }
  - { name: Gruž, at: [42.658, 18.088], note: "Lower prices by the market and port." }
  - { name: Lapad, at: [42.6555, 18.074], note: "Family grills along the promenade." }
dayTrips:
  - { name: Lopud, wiki: Lopud, at: [42.689, 17.942], mode: ferry, travelMinutes: 55, minutes: 300, fare: 10, fee: 0, closed: [], note: "Car-free island with a walk over to sandy Šunj beach." }
  - { name: Cavtat, wiki: Cavtat, at: [42.5811, 18.2181], mode: bus, travelMinutes: 40, minutes: 210, fare: 9, fee: 0, closed: [], note: "Quiet harbour with a Meštrović mausoleum." }
  - { name: Ston, wiki: Ston, at: [42.838, 17.697], mode: bus, travelMinutes: 70, minutes: 240, fare: 20, fee: 10, closed: [], note: "Long hill walls, salt pans and oyster beds." }
  - { name: Kotor, wiki: Kotor, at: [42.425, 18.771], mode: bus, travelMinutes: 150, minutes: 240, fare: 50, fee: 0, closed: [], note: "Montenegro's walled bay town; take a passport and allow for border queues." }
tips:
  - "The Dubrovnik Pass costs about the same as the walls and adds museums and buses."
  - "Walk the walls at opening time, before cruise groups and heat."
  - "Ask how many steps lead to your room before booking."
  - "Bring water shoes for rocks and sea urchins."
  - "Swimwear is not allowed in the Old Town streets."
  - "Many restaurants and boats stop from November to March."
