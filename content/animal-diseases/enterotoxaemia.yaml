text:
  en:
    name: Enterotoxaemia
    signs: The best-grown youngsters die suddenly or have fits, belly pain and diarrhoea after a change to richer feed.
    vet: Fits or a sudden death call for a vet immediately, so that the rest of the group can be protected.
  es:
    name: Enterotoxemia
    signs: Las crías más lozanas mueren de repente o sufren convulsiones, dolor de vientre y diarrea tras pasar a comida más rica.
    vet: Las convulsiones o una muerte súbita exigen veterinario inmediato para proteger al resto del lote.
  fr:
    name: Entérotoxémie
    signs: Les plus beaux jeunes meurent subitement ou ont convulsions, coliques et diarrhée après un régime plus riche.
    vet: Convulsions ou mort subite imposent le vétérinaire sur-le-champ, afin de protéger le reste du lot.
  de:
    name: Breinierenkrankheit
    signs: Die kräftigsten Jungtiere verenden plötzlich oder zeigen nach Wechsel auf üppiges Futter Krämpfe, Bauchweh und Durchfall.
    vet: Bei Krämpfen oder plötzlichem Tod sofort den Tierarzt holen, damit die übrige Gruppe geschützt werden kann.
  pt:
    name: Enterotoxemia
    signs: As crias mais vistosas morrem de repente ou têm convulsões, cólica e diarreia após passar a comida mais rica.
    vet: Convulsões ou morte súbita pedem veterinário imediato, para proteger o resto do lote.
  it:
    name: Enterotossiemia
    signs: I giovani più floridi muoiono all’improvviso o hanno convulsioni, coliche e diarrea dopo un cibo più ricco.
    vet: Convulsioni o una morte improvvisa richiedono subito il veterinario, per proteggere il resto del gruppo.
  tr:
    name: Çelerme
    signs: Zengin yeme geçince en besili yavrular aniden ölür ya da çırpınma, sancı ve ishal gösterir.
    vet: Çırpınma veya ani ölümde, sürünün kalanı korunabilsin diye derhal veteriner çağırın.
  ar:
    name: التسمم المعوي
    signs: تنفق أسمن الصغار فجأة أو تصاب بتشنج ومغص وإسهال بعد الانتقال إلى علف أغنى.
    vet: التشنج أو النفوق المفاجئ يستدعي البيطري فورًا لحماية بقية القطيع.
