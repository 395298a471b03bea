kind: pest
text:
  en:
    name: Codling moth
    signs: Apples, pears and walnuts drop early, with a tunnel to the core plugged by brown crumbs and often a pinkish caterpillar.
    remedy: Gather windfalls promptly, and tie corrugated card around trunks in summer and destroy it in autumn. Bag the fruit, or time a granulovirus spray by pheromone trap catches.
  es:
    name: Carpocapsa
    signs: Manzanas, peras y nueces caen antes de tiempo, con una galería hasta el corazón llena de serrín pardo y a menudo una oruga rosada.
    remedy: Recoge pronto la fruta caída, ata cartón ondulado al tronco en verano y destrúyelo en otoño. Embolsa los frutos o aplica granulovirus según las capturas en trampas de feromona.
  fr:
    name: Carpocapse
    signs: Pommes, poires et noix tombent tôt, creusées jusqu'au cœur d'une galerie pleine de sciure brune, souvent avec une chenille rosée.
    remedy: Ramassez vite les fruits tombés, ceinturez les troncs de carton ondulé en été et détruisez-le en automne. Ensachez les fruits ou traitez au virus de la granulose selon les captures au piège.
  de:
    name: Apfelwickler
    signs: Äpfel, Birnen und Walnüsse fallen früh, ein Gang voll brauner Krümel führt zum Kern, oft mit einer rosa Raupe.
    remedy: Fallobst rasch auflesen, im Sommer Wellpappe um die Stämme binden und im Herbst vernichten. Früchte eintüten oder nach Pheromonfallen-Fang Granulosevirus spritzen.
  pt:
    name: Bichado-da-maçã
    signs: Maçãs, peras e nozes caem cedo, com um túnel até o miolo cheio de farelo castanho e muitas vezes uma lagarta rosada.
    remedy: Recolha logo os frutos caídos, amarre papelão ondulado nos troncos no verão e destrua-o no outono. Ensaque os frutos ou aplique granulovírus conforme as capturas nas armadilhas de feromônio.
  it:
    name: Carpocapsa
    signs: Mele, pere e noci cadono presto, con una galleria fino al torsolo piena di rosura bruna e spesso un bruco rosato.
    remedy: Raccogliere subito i frutti caduti, fasciare i tronchi con cartone ondulato in estate e distruggerlo in autunno. Insacchettare i frutti o trattare col virus della granulosi in base alle catture.
  tr:
    name: Elma iç kurdu
    signs: Elma, armut ve cevizler erken dökülür; çekirdek evine uzanan galeride kahverengi kırıntı ve çoğu kez pembemsi bir kurt bulunur.
    remedy: Döküntüyü hemen toplayın; yazın gövdeye oluklu mukavva sarıp sonbaharda yok edin. Meyveleri torbalayın ya da feromon tuzağı sayımına göre granül virüsü uygulayın.
  ar:
    name: دودة ثمار التفاح
    signs: يتساقط التفاح والكمثرى والجوز مبكرًا، وفيه نفق إلى القلب يسده فتات بني وغالبًا يرقة وردية.
    remedy: اجمع الساقط فورًا، ولفّ الجذوع بكرتون مموج صيفًا وأتلفه في الخريف. كيّس الثمار أو رش الفيروس الحبيبي بحسب صيد المصائد الفرمونية.
