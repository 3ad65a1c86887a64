name: Jerusalem
aliases: [Yerushalayim, Al-Quds]
country: IL
center: [31.778, 35.225]
timeZone: Asia/Jerusalem
currency: ILS
airports: [TLV]
getAround: transit
base: { name: City Centre, at: [31.7815, 35.219] }
costs: { lunch: 65, dinner: 130, transitRide: 8, taxiKm: 6, room: 750 }
meals: { lunch: "13:00", dinner: "19:30" }
sights:
  - { name: Western Wall, wiki: Western Wall, at: [31.7767, 35.2345], area: Jewish Quarter, kind: worship, minutes: 45, fee: 0, indoor: false, kids: false, note: "Open to all, with separate sides for men and women; no photos on Shabbat." }
  - { name: Church of the Holy Sepulchre, wiki: Church of the Holy Sepulchre, at: [31.7784, 35.2297], area: Christian Quarter, kind: worship, minutes: 75, hours: "05:00-19:00", fee: 0, indoor: true, kids: false, best: morning, note: "Calvary and the tomb of Jesus under one roof; the tomb's queue is shortest early." }
  - { name: Temple Mount (Haram al-Sharif), wiki: Temple Mount, at: [31.778, 35.2354], area: Muslim Quarter, kind: worship, minutes: 70, hours: "07:30-10:30", closed: [fri, sat], fee: 0, indoor: false, kids: false, best: morning, note: "Non-Muslims enter by the Mughrabi ramp and see the Dome of the Rock from outside." }
  - { name: Yad Vashem, wiki: Yad Vashem, at: [31.7742, 35.1753], area: Mount Herzl, kind: museum, minutes: 190, hours: "09:00-14:00", closed: [sat], fee: 0, indoor: true, kids: false, note: "The Holocaust memorial; book ahead, and no under-tens in the main museum." }
  - { name: Israel Museum, wiki: Israel Museum, at: [31.7722, 35.2042], area: Givat Ram, kind: museum, minutes: 180, closed: [sun], indoor: true, kids: true, note: "The Dead Sea Scrolls and a model of the ancient city; check the day's hours." }
  - { name: Mahane Yehuda Market, wiki: Mahane Yehuda Market, at: [31.7853, 35.2123], area: Mahane Yehuda, kind: market, minutes: 75, hours: "09:00-15:00", closed: [sat], fee: 0, indoor: false, kids: true, note: "Halva, spices and pastries, with bars among the shutters at night." }
  - { name: Tower of David, wiki: Tower of David, at: [31.7761, 35.2281], area: Jaffa Gate, kind: castle, minutes: 100, hours: "09:00-14:00", indoor: false, kids: true, note: "The city's history inside the citadel, with a view from Herod's tower." }
  - { name: Mount of Olives, wiki: Mount of Olives, at: [31.778, 35.244], area: Mount of Olives, kind: viewpoint, minutes: 50, fee: 0, indoor: false, kids: false, best: morning, note: "The Old City seen across the Jewish cemetery; ride up and walk down." }
  - { name: Via Dolorosa, wiki: Via Dolorosa, at: [31.7802, 35.233], area: Muslim Quarter, kind: street, minutes: 50, fee: 0, indoor: false, kids: false, note: "The Stations of the Cross, marked by bronze discs through the market lanes." }
  - { name: Gethsemane, wiki: Church of All Nations, at: [31.7792, 35.2397], area: Mount of Olives, kind: worship, minutes: 35, hours: "08:00-17:00", fee: 0, indoor: false, kids: false, note: "Old olive trees beside a dim basilica with mosaic domes." }
  - { name: Jewish Quarter, wiki: Jewish Quarter (Jerusalem), at: [31.7755, 35.2315], area: Jewish Quarter, kind: neighbourhood, minutes: 60, fee: 0, indoor: false, kids: false, note: "The columns of the Roman Cardo and the rebuilt Hurva Synagogue." }
  - { name: Ramparts Walk, at: [31.7767, 35.2276], area: Jaffa Gate, kind: viewpoint, minutes: 70, hours: "09:00-14:00", closed: [fri], indoor: false, kids: true, note: "Narrow paths on the Ottoman walls, with many steps and no shade." }
  - { name: Western Wall Tunnels, wiki: Western Wall Tunnel, at: [31.7772, 35.2342], area: Jewish Quarter, kind: ruins, minutes: 75, hours: "08:00-12:00", closed: [sat], indoor: true, kids: false, note: "A booked tour along Herod's buried masonry; slots run later except on Friday." }
  - { name: Damascus Gate, wiki: Damascus Gate, at: [31.7817, 35.2305], area: Muslim Quarter, kind: market, minutes: 45, fee: 0, indoor: false, kids: false, note: "The grandest gate leads into the food stalls of Khan al-Zeit." }
  - { name: Mount Zion, wiki: Mount Zion, at: [31.7717, 35.229], area: Mount Zion, kind: worship, minutes: 55, hours: "09:00-17:00", fee: 0, indoor: false, kids: false, note: "The Room of the Last Supper, David's Tomb and Dormition Abbey." }
  - { name: Garden Tomb, wiki: The Garden Tomb, at: [31.7839, 35.2301], area: Muslim Quarter, kind: garden, minutes: 40, hours: "09:00-17:00", closed: [sun, mon], fee: 0, indoor: false, kids: false, note: "A rock-cut tomb in a quiet garden, revered by many Protestants." }
  - { name: Ein Karem, wiki: Ein Karem, at: [31.768, 35.162], area: Mount Herzl, kind: neighbourhood, minutes: 100, fee: 0, indoor: false, kids: false, note: "Stone lanes and churches in the traditional birthplace of John the Baptist." }
foodAreas:
  - { name: Mahane Yehuda, at: [31.7853, 35.2123], note: "Kubbeh soup and mixed grill; shut from Friday afternoon to Saturday night." }
  - { name: the Muslim Quarter, at: [31.78, 35.232], only: lunch, note: "Hummus, kebab and knafeh." }
  - { name: the Christian Quarter, at: [31.7772, 35.2295], note: "Rooftop mezze and Armenian dishes, open on Saturday." }
  - { name: Nahalat Shiva, at: [31.7805, 35.2205], note: "Courtyard restaurants off Jaffa Road." }
  - { name: Ein Karem, at: [31.7675, 35.1625], note: "Garden cafés in stone houses." }
  - { name: the German Colony, at: [31.7645, 35.2205], note: "Cafés on Emek Refaim and at the old railway station." }
dayTrips:
  - { name: Masada and the Dead Sea, wiki: Masada, at: [31.3156, 35.3539], mode: bus, travelMinutes: 110, minutes: 330, fare: 70, closed: [], note: "Herod's cliff fortress by cable car, then a float at Ein Bokek." }
  - { name: Tel Aviv and Jaffa, wiki: Jaffa, at: [32.053, 34.752], mode: rail, travelMinutes: 65, minutes: 360, fare: 55, fee: 0, closed: [], note: "The old port, flea market and beaches; no trains run on Shabbat." }
  - { name: Bethlehem, wiki: Church of the Nativity, at: [31.7043, 35.2076], mode: bus, travelMinutes: 55, minutes: 210, fare: 16, fee: 0, closed: [], note: "The Church of the Nativity in the West Bank; take a passport and check access." }
tips:
  - "Read your government's travel advice before booking, as security and access can change within hours."
  - "Install the Home Front Command app and ask where your hotel's shelter is."
  - "The Old City lies in East Jerusalem, which most countries regard as occupied, and some advice treats it separately."
  - "Israeli buses, trains and most west-side businesses stop from Friday afternoon until Saturday night."
  - "Holy places require covered shoulders and knees."
  - "Many sights close early on Friday and stay open later from Sunday to Thursday."
  - "Visa-exempt visitors need an ETA-IL approval before flying."
