name: Jaipur
country: IN
center: [26.9124, 75.7873]
timeZone: Asia/Kolkata
currency: INR
airports: [JAI]
hotMonths: [4, 5, 6]
getAround: taxi
base: { name: MI Road, at: [26.9165, 75.811] }
costs: { lunch: 450, dinner: 1100, transitRide: 25, taxiKm: 18, room: 5000 }
meals: { lunch: "13:30", dinner: "20:00" }
sights:
  - { name: Amber Fort, wiki: Amber Fort, at: [26.9855, 75.8513], area: Amer, kind: castle, minutes: 150, hours: "08:00-17:30", fee: 1000, indoor: false, kids: true, best: morning, note: "Courtyards climb to a hall of mirrors; walk up or take a jeep." }
  - { name: City Palace, wiki: "City Palace, Jaipur", at: [26.9258, 75.8237], area: Pink City, kind: palace, minutes: 110, hours: "09:30-17:00", indoor: false, kids: true, note: "Royal textiles, giant silver urns and four painted seasonal doorways." }
  - { name: Hawa Mahal, wiki: Hawa Mahal, at: [26.9239, 75.8267], area: Pink City, kind: palace, minutes: 50, hours: "09:00-16:30", indoor: false, kids: false, best: morning, note: "A screen of 953 windows; see the front in morning sun and enter from behind." }
  - { name: Jantar Mantar, wiki: "Jantar Mantar, Jaipur", at: [26.9247, 75.8245], area: Pink City, kind: landmark, minutes: 60, hours: "09:00-16:30", indoor: false, kids: true, note: "Giant masonry instruments, best with a guide while the sun is high." }
  - { name: Nahargarh Fort, wiki: Nahargarh Fort, at: [26.9373, 75.8155], area: Nahargarh, kind: castle, minutes: 90, hours: "10:00-17:30", indoor: false, kids: false, best: sunset, note: "Matching queens' apartments on a ridge over the whole city." }
  - { name: Jaigarh Fort, wiki: Jaigarh Fort, at: [26.9851, 75.8456], area: Amer, kind: castle, minutes: 80, hours: "09:00-16:30", indoor: false, kids: true, note: "Ramparts above Amber, with a cannon foundry and a huge wheeled gun." }
  - { name: Albert Hall Museum, wiki: Albert Hall Museum, at: [26.9117, 75.8195], area: Ram Niwas, kind: museum, minutes: 75, hours: "09:00-17:00", indoor: true, kids: false, note: "Pottery, arms and a Persian garden carpet in a domed hall of 1887." }
  - { name: Jal Mahal, wiki: Jal Mahal, at: [26.9535, 75.8462], area: Amer Road, kind: viewpoint, minutes: 20, fee: 0, indoor: false, kids: true, note: "A palace standing in a lake, seen only from the shore promenade." }
  - { name: Johari Bazaar, at: [26.9195, 75.826], area: Pink City, kind: market, minutes: 60, hours: "11:00-20:00", fee: 0, indoor: false, kids: false, note: "Jewellers and tie-dye sellers under pink arcades." }
  - { name: Panna Meena ka Kund, at: [26.9912, 75.8513], area: Amer, kind: landmark, minutes: 20, hours: "07:00-18:00", indoor: false, kids: false, note: "A stepwell of criss-cross stairs, viewed from the rim." }
  - { name: Galtaji, wiki: Galtaji, at: [26.9168, 75.8586], area: Galta, kind: worship, minutes: 80, hours: "07:00-18:00", indoor: false, kids: false, note: "Temples and bathing tanks in a gorge full of monkeys; carry no food." }
  - { name: Gaitore, at: [26.943, 75.8245], area: Nahargarh, kind: landmark, minutes: 40, hours: "09:00-17:00", indoor: false, kids: false, note: "Carved marble cenotaphs of the maharajas in a quiet valley." }
  - { name: Anokhi Museum, wiki: Anokhi Museum of Hand Printing, at: [26.9926, 75.8507], area: Amer, kind: museum, minutes: 55, hours: "10:30-17:00", closed: [mon], indoor: true, kids: true, months: [1, 2, 3, 4, 8, 9, 10, 11, 12], note: "Block printers and carvers at work in a restored mansion." }
  - { name: Patrika Gate, wiki: Patrika Gate, at: [26.8415, 75.8012], area: Jawahar Circle, kind: landmark, minutes: 25, fee: 0, indoor: false, kids: false, best: morning, note: "A modern arcade painted with scenes from across Rajasthan." }
  - { name: Birla Mandir, wiki: "Birla Mandir, Jaipur", at: [26.8921, 75.8155], area: Moti Dungri, kind: worship, minutes: 30, fee: 0, indoor: false, kids: false, best: evening, note: "A white marble temple that shuts from noon until about four." }
  - { name: Bapu Bazaar, at: [26.916, 75.8225], area: Pink City, kind: market, minutes: 50, hours: "11:00-20:00", fee: 0, indoor: false, kids: false, note: "Quilts, printed cotton and embroidered slippers." }
  - { name: Isarlat, at: [26.9245, 75.821], area: Pink City, kind: viewpoint, minutes: 25, hours: "09:30-16:30", indoor: false, kids: false, note: "A ramp winds up this minaret to a view of the street grid." }
foodAreas:
  - { name: MI Road, at: [26.9165, 75.811], note: "Lassi in clay cups, thalis and fiery laal maas." }
  - { name: Johari Bazaar, at: [26.92, 75.826], note: "Kachori, ghewar and dal baati churma." }
  - { name: Masala Chowk, at: [26.911, 75.821], note: "The city's street stalls gathered in one garden court." }
  - { name: Amer, at: [26.988, 75.8545], only: lunch, note: "Rajasthani thalis below the fort." }
  - { name: C-Scheme, at: [26.9085, 75.802], note: "Garden cafés and tea rooftops." }
dayTrips:
  - { name: Abhaneri, wiki: Chand Baori, at: [27.0072, 76.6064], mode: car, travelMinutes: 100, minutes: 120, fare: 2000, fee: 300, closed: [], note: "Chand Baori, a stepwell thirteen storeys deep." }
  - { name: Pushkar, wiki: Pushkar, at: [26.488, 74.555], mode: car, travelMinutes: 160, minutes: 240, fare: 2500, fee: 0, closed: [], note: "Bathing ghats around a holy lake and a rare temple to Brahma." }
  - { name: Bagru, wiki: Bagru, at: [26.812, 75.545], mode: car, travelMinutes: 55, minutes: 180, fare: 1000, closed: [], note: "A village of block printers; arrange a workshop ahead." }
tips:
  - "Ask about the composite ticket if you plan to see several state-run monuments."
  - "Skip the elephant ride at Amber, which welfare groups have long criticised."
  - "Never agree to carry or post gems for someone, as it is a well-known fraud."
  - "Keep your driver waiting at Nahargarh, where return cabs are scarce."
  - "From April to June, visit forts at opening time to avoid 40 °C heat."
  - "Use Uber or Ola for auto-rickshaws to avoid haggling and shop stops."
