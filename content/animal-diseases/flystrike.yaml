text:
  en:
    name: Flystrike
    signs: The animal fidgets or hides, with maggots in a damp, smelly patch of coat, usually near the tail.
    vet: Any maggots need treatment within hours, and at once in a rabbit; screwworm in wounds is notifiable in many countries.
  es:
    name: Miasis (gusanera)
    signs: El animal se inquieta o se esconde, con larvas en una zona húmeda y maloliente, casi siempre junto a la cola.
    vet: Las larvas exigen cura en horas, y al instante en conejos; el gusano barrenador debe notificarse en muchos países.
  fr:
    name: Myiase
    signs: L’animal s’agite ou se cache, avec des asticots dans une zone humide et malodorante, souvent près de la queue.
    vet: Tout asticot exige des soins dans les heures qui suivent, aussitôt chez le lapin ; la lucilie bouchère est à déclarer dans bien des pays.
  de:
    name: Fliegenmadenbefall
    signs: Das Tier ist unruhig oder verkriecht sich, mit Maden in feuchtem, stinkendem Fell, meist am Schwanz.
    vet: Maden binnen Stunden behandeln lassen, bei Kaninchen sofort; Schraubenwurmbefall ist in vielen Ländern meldepflichtig.
  pt:
    name: Bicheira (miíase)
    signs: O animal se agita ou se esconde, com larvas numa área úmida e malcheirosa, em geral perto da cauda.
    vet: Larvas exigem tratamento em horas, e na hora em coelhos; a mosca-da-bicheira é notificável em muitos países.
  it:
    name: Miasi
    signs: L’animale si agita o si nasconde, con larve in una chiazza umida e maleodorante, di solito vicino alla coda.
    vet: Le larve vanno trattate entro poche ore, subito nel coniglio; la miasi da Cochliomyia va denunciata in molti paesi.
  tr:
    name: Kurtlanma (miyaz)
    signs: Hayvan huzursuzlanır veya saklanır; çoğunlukla kuyruk yanındaki ıslak, kokan yerde kurtçuklar vardır.
    vet: Kurtçuk saatler içinde, tavşanda hemen tedavi ister; vida kurdu birçok ülkede ihbara tabidir.
  ar:
    name: التدويد
    signs: يضطرب الحيوان أو يختبئ، وتوجد يرقات في بقعة رطبة نتنة قرب الذيل عادة.
    vet: اليرقات تستلزم علاجًا خلال ساعات وفورًا في الأرانب، والدودة الحلزونية واجبة التبليغ في بلدان كثيرة.
