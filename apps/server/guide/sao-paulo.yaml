name: São Paulo
aliases: [Sao Paulo]
country: BR
center: [-23.5505, -46.6333]
timeZone: America/Sao_Paulo
currency: BRL
airports: [GRU, CGH, VCP]
getAround: transit
base: { name: Jardins, at: [-23.564, -46.66] }
costs: { lunch: 60, dinner: 130, transitRide: 5.4, taxiKm: 4.5, room: 550 }
meals: { lunch: "12:30", dinner: "20:30" }
sights:
  - { name: São Paulo Museum of Art, wiki: São Paulo Museum of Art, at: [-23.5614, -46.6559], area: Paulista, kind: gallery, minutes: 120, hours: "10:00-18:00", closed: [mon], indoor: true, kids: false, note: "Old masters float on glass easels in Lina Bo Bardi's suspended box." }
  - { name: Ibirapuera Park, wiki: Ibirapuera Park, at: [-23.5874, -46.6576], area: Ibirapuera, kind: park, minutes: 105, hours: "06:00-22:00", fee: 0, indoor: false, kids: true, note: "Lakes and Niemeyer pavilions, easiest to cover on a hired bicycle." }
  - { name: Paulista Avenue, wiki: Paulista Avenue, at: [-23.5615, -46.6564], area: Paulista, kind: street, minutes: 70, fee: 0, indoor: false, kids: false, note: "Free cultural centres line an avenue that closes to cars on Sunday." }
  - { name: Pinacoteca, wiki: Pinacoteca do Estado de São Paulo, at: [-23.5343, -46.6339], area: Luz, kind: gallery, minutes: 105, hours: "10:00-18:00", closed: [tue], indoor: true, kids: false, note: "Brazilian art in skylit bare brick; arrive by metro at Luz." }
  - { name: Municipal Market, wiki: Municipal Market of São Paulo, at: [-23.5417, -46.6293], area: Centro, kind: market, minutes: 60, hours: "07:00-16:00", fee: 0, indoor: true, kids: true, note: "Mortadella sandwiches under stained glass; ask fruit prices before tasting." }
  - { name: Beco do Batman, wiki: Beco do Batman, at: [-23.5565, -46.6866], area: Vila Madalena, kind: street, minutes: 45, fee: 0, indoor: false, kids: true, note: "Alleys repainted constantly by graffiti artists." }
  - { name: Ipiranga Museum, wiki: Museu do Ipiranga, at: [-23.5855, -46.6097], area: Ipiranga, kind: museum, minutes: 120, hours: "10:00-17:00", closed: [mon], indoor: true, kids: true, note: "A palace and formal gardens where independence was declared." }
  - { name: Liberdade, wiki: "Liberdade (district of São Paulo)", at: [-23.5555, -46.6355], area: Liberdade, kind: neighbourhood, minutes: 70, fee: 0, indoor: false, kids: true, note: "The Japanese quarter, with red lamps and a weekend street fair." }
  - { name: São Paulo Cathedral, wiki: São Paulo Cathedral, at: [-23.5512, -46.6343], area: Centro, kind: worship, minutes: 25, hours: "08:00-17:00", fee: 0, indoor: true, kids: false, note: "Neo-Gothic with carved toucans and coffee; stay alert on the square." }
  - { name: Farol Santander, wiki: Altino Arantes Building, at: [-23.5458, -46.634], area: Centro, kind: viewpoint, minutes: 70, hours: "09:00-20:00", closed: [mon], indoor: true, kids: false, note: "A 1947 bank tower with exhibitions and a 26th-floor lookout." }
  - { name: Football Museum, wiki: Museu do Futebol, at: [-23.5476, -46.665], area: Pacaembu, kind: museum, minutes: 90, hours: "09:00-17:00", closed: [mon], indoor: true, kids: true, note: "Goals, commentary and crowd noise beneath Pacaembu's stands." }
  - { name: Museu Afro Brasil, wiki: Museu Afro Brasil, at: [-23.584, -46.6592], area: Ibirapuera, kind: museum, minutes: 90, hours: "10:00-17:00", closed: [mon], indoor: true, kids: false, note: "A dense collection on Africa's part in making Brazil." }
  - { name: Theatro Municipal, wiki: "Theatro Municipal (São Paulo)", at: [-23.5452, -46.6386], area: Centro, kind: theatre, minutes: 60, closed: [mon], indoor: true, kids: false, note: "The 1911 opera house; reserve a guided visit." }
  - { name: São Bento Monastery, at: [-23.5437, -46.634], area: Centro, kind: worship, minutes: 25, fee: 0, indoor: true, kids: false, note: "A richly painted church where the monks sing Mass and sell bread." }
  - { name: Museum of the Portuguese Language, wiki: Museum of the Portuguese Language, at: [-23.535, -46.635], area: Luz, kind: museum, minutes: 80, hours: "09:00-16:30", closed: [mon], indoor: true, kids: true, note: "Sound and projection inside Luz railway station." }
  - { name: Japan House, at: [-23.5707, -46.645], area: Paulista, kind: gallery, minutes: 40, hours: "10:00-18:00", closed: [mon], fee: 0, indoor: true, kids: false, note: "Design shows behind Kengo Kuma's cypress screen." }
foodAreas:
  - { name: Jardins, at: [-23.564, -46.668], note: "Steakhouses and modern Brazilian menus." }
  - { name: Vila Madalena, at: [-23.557, -46.69], note: "Pavement bars and Saturday feijoada." }
  - { name: Liberdade, at: [-23.557, -46.635], note: "Ramen, sushi and izakayas." }
  - { name: Bixiga, at: [-23.5585, -46.646], note: "Italian cantinas and pizza." }
  - { name: the Municipal Market, at: [-23.5417, -46.6293], only: lunch, note: "Cod pastries and giant sandwiches." }
  - { name: Vila Mariana, at: [-23.586, -46.644], note: "Neighbourhood bars east of Ibirapuera." }
dayTrips:
  - { name: Santos, wiki: "Santos, São Paulo", at: [-23.9325, -46.33], mode: bus, travelMinutes: 85, minutes: 300, fare: 90, fee: 0, closed: [mon], note: "The Coffee Exchange, a Pelé museum and long beach gardens." }
  - { name: Embu das Artes, wiki: Embu das Artes, at: [-23.65, -46.852], mode: car, travelMinutes: 55, minutes: 210, fare: 120, fee: 0, closed: [mon, tue, wed, thu, fri], note: "A weekend craft fair in colonial streets." }
  - { name: Paranapiacaba, wiki: Paranapiacaba, at: [-23.778, -46.304], mode: car, travelMinutes: 85, minutes: 240, fare: 160, fee: 0, closed: [mon], note: "A British-built railway village in misty Atlantic forest." }
tips:
  - "Use the metro at rush hour, when roads barely move."
  - "Keep your phone away from the kerb and from open car windows."
  - "See the old centre in daylight on a weekday or Saturday morning."
  - "Many museums have one free day a week, which still needs an online ticket."
  - "Pay-by-weight restaurants are the quickest good lunch."
  - "Check which airport you fly from, and allow two hours to Guarulhos at peak times."
